import dotenv from "dotenv";

dotenv.config({ quiet: true });

/** process.env and server/.env over the defaults for development and tests. */
export const developmentEnvironment = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/pisca_dev",
  PUBLIC_URL: "http://localhost:3000",
  HASH_SECRET: "development-secret-not-for-production",
  ...process.env,
};
