import { z } from "zod";

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });
export const httpUrlSchema = z.url({ protocol: /^https?$/ });
export const portSchema = z.coerce.number().int().min(0).max(65535);
const countSchema = z.coerce.number().int().min(1).max(1_000_000_000);

/** The variables that the production, development and test servers share. docs/operations.md describes them. */
export const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_URL: httpUrlSchema.overwrite((url) => url.replace(/\/$/, "")),
  HASH_SECRET: z.string().min(32),
  LISTEN_HOST: z.string().optional(),
  PORT: portSchema.default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),

  // Carrier NAT puts thousands of subscribers behind one address, so the limits by IP are loose.
  MAX_CODES_PER_PHONE_PER_HOUR: countSchema.default(6),
  MAX_CODES_PER_IP_PER_HOUR: countSchema.default(120),
  MAX_REQUESTS_PER_USER_PER_MINUTE: countSchema.default(600),
  MAX_REQUESTS_PER_IP_PER_MINUTE: countSchema.default(12_000),
  MAX_SOCKET_MESSAGES_PER_USER_PER_MINUTE: countSchema.default(120),
});

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. The error message names each invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}
