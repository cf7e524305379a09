import { z } from 'zod';

const keyringSchema = z
  .string()
  .regex(
    /^\d+:[\w+/]{43}=(,\d+:[\w+/]{43}=)*$/,
    'expected comma-separated version:key pairs, each key 32 bytes in base64',
  );

const originListSchema = z.string().transform((list) => list.split(',').filter(Boolean));

const secretsSchema = z.object({
  PROVIDER_API_KEY: z.string().min(1),
  PROVIDER_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  SMTP_URL: z.url(),
  /** The first key encrypts; every key decrypts. */
  ENCRYPTION_KEYS: keyringSchema,
  HASH_KEY: z.string().min(32),
});

const configSchema = secretsSchema.extend({
  PROVIDER_URL: z.url(),
  MAIL_FROM: z.string().min(1),
  OPERATIONS_EMAIL: z.email(),
  /** Origins exempt from the public-HTTPS rule for outbound webhooks. Unset in production. */
  WEBHOOK_ALLOWED_ORIGINS: originListSchema.default([]),
});

export type ServerConfig = z.output<typeof configSchema>;

export const SECRET_NAMES = Object.keys(secretsSchema.shape);

export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid server configuration. ${problems.join('; ')}`);
}
