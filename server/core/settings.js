import { z } from 'zod';

const MAX_PORT = 65_535;

const environmentSchema = z.object({
  DATABASE_URL: z.string('is not set').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z
    .string('is not set')
    .pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
  MAIL_FROM: z.string('is not set').includes('@', 'must contain an e-mail address'),
  PUBLIC_URL: z
    .string('is not set')
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })),
  PORT: z
    .string('is not set')
    .refine((port) => /^\d+$/.test(port) && Number(port) <= MAX_PORT, 'must be a port number'),
  DATABASE_POOL_SIZE: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a positive integer')
    .transform(Number)
    .optional(),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'], 'must be error, warn, info or debug')
    .default('info'),
});

export class SettingsError extends Error {}

/** Throws a SettingsError that names every missing or invalid variable. */
export function readSettings(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
    throw new SettingsError(`Invalid settings: ${problems.join('; ')}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    port: Number(data.PORT),
    host: data.HOST,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
  };
}
