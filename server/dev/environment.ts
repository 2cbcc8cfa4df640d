import dotenv from "dotenv";

const HIGH_RATE_LIMIT = "100000000";

dotenv.config({ quiet: true });

/** process.env and server/.env over the defaults for development and tests. */
export const developmentEnvironment = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/pisca_dev",
  PUBLIC_URL: "http://localhost:3000",
  HASH_SECRET: "development-secret-not-for-production",
  MAX_CODES_PER_PHONE_PER_HOUR: HIGH_RATE_LIMIT,
  MAX_CODES_PER_IP_PER_HOUR: HIGH_RATE_LIMIT,
  MAX_REQUESTS_PER_USER_PER_MINUTE: HIGH_RATE_LIMIT,
  MAX_REQUESTS_PER_IP_PER_MINUTE: HIGH_RATE_LIMIT,
  MAX_SOCKET_MESSAGES_PER_USER_PER_MINUTE: HIGH_RATE_LIMIT,
  ...process.env,
};
