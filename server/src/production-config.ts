import { z } from "zod";
import { configSchema, httpUrlSchema, parseEnvironment, portSchema } from "./core/config";

const productionSchema = configSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: portSchema.default(9464),
  SMPP_URL: z.url({ protocol: /^s?smpp$/, hostname: /./ }),
  SMPP_SOURCE_ADDRESS: z.string().max(20).default(""),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  STORAGE_DIRECTORY: z.string().default("storage"),
});

export const s3Schema = z.object({
  S3_ENDPOINT: httpUrlSchema,
  S3_REGION: z.string().default("us-east-1"),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

const smtpSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }),
  SMTP_FROM: z.email(),
  SMTP_TO: z.email(),
});

export type S3Config = z.infer<typeof s3Schema>;
export type SmtpConfig = z.infer<typeof smtpSchema>;
export type ProductionConfig = z.infer<typeof productionSchema> & {
  s3?: S3Config;
  smtp?: SmtpConfig;
};

/** A group of variables is optional as a whole: once one is set, the group must be complete. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  const isUsed = Object.keys(schema.shape).some((name) => environment[name]);
  return isUsed ? parseEnvironment(schema, environment) : undefined;
}

export function parseProductionConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  return {
    ...parseEnvironment(productionSchema, environment),
    s3: parseOptionalGroup(s3Schema, environment),
    smtp: parseOptionalGroup(smtpSchema, environment),
  };
}
