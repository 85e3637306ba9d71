import { createPublicKey, X509Certificate } from 'node:crypto';
import * as z from 'zod';

const DEFAULT_PORT = 4000;

function createUrlSchema(protocol: RegExp, example: string) {
  const error = `expected a URL such as ${example}`;
  return z
    .string(error)
    .refine((text) => URL.canParse(text) && protocol.test(text), { error, abort: true });
}

function createIntegerSchema(minimum: number, maximum: number) {
  const error = `expected an integer from ${minimum} to ${maximum}`;
  return z.coerce.number<string>(error).int(error).min(minimum, error).max(maximum, error);
}

function createListSchema<Item>(itemSchema: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

function createDerSchema<Value>(parseDer: (der: Buffer) => Value, expected: string) {
  return z.string().transform((text, context) => {
    try {
      return parseDer(Buffer.from(text, 'base64'));
    } catch {
      context.addIssue({ code: 'custom', message: `expected ${expected} as base64 DER` });
      return z.NEVER;
    }
  });
}

const originSchema = createUrlSchema(/^https?:\/\//, 'https://hub.example.com')
  .refine((text) => new URL(text).pathname === '/', 'expected a URL without a path')
  .transform((text) => new URL(text).origin);
const portSchema = createIntegerSchema(0, 65_535);
/** 0 lifts the limit. */
const relayRateSchema = createIntegerSchema(0, 1e12).transform((rate) => rate || null);
const allowedEmailSchema = z
  .string()
  .toLowerCase()
  .regex(/^[^@]*@[^@]+$/, 'expected name@example.com or @example.com');

const variablesSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgres://user:password@host/tuckloft'),
  SMTP_URL: createUrlSchema(/^smtps?:\/\//, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string('expected an email address').includes('@', 'expected an email address'),
  PUBLIC_URL: originSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.optional(),
  STUN_HOST: z.string().optional(),
  STUN_PORT: portSchema.optional(),
  REDIS_URL: createUrlSchema(/^rediss?:\/\//, 'redis://host:6379').optional(),
  INSTANCE_URL: createUrlSchema(/^https?:\/\//, 'https://hub-1.example.com').optional(),
  APPS_URL: z
    .string()
    .regex(
      /^https?:\/\/\*\.[a-z0-9.-]+(:\d+)?$/,
      'expected a URL such as https://*.apps.example.com',
    )
    .optional(),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 500).default(10),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  CORS_ORIGINS: createListSchema(originSchema).default([]),
  ALLOWED_EMAILS: createListSchema(allowedEmailSchema).optional(),
  METRICS_TOKEN: z.string().min(16, 'expected at least 16 characters').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  RELAY_FREE_BYTES_PER_SECOND: relayRateSchema.default(2_000_000),
  RELAY_PLUS_BYTES_PER_SECOND: relayRateSchema.default(25_000_000),
  PLUS_PRODUCT_ID: z.string().default('tuckloft.plus.year'),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ROOT_CERTIFICATES: createListSchema(
    createDerSchema((der) => new X509Certificate(der), 'a certificate'),
  ).optional(),
  APPLE_ENVIRONMENTS: createListSchema(z.string().pipe(z.enum(['Production', 'Sandbox']))).default([
    'Production',
  ]),
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PUBLIC_KEY: createDerSchema(
    (key) => createPublicKey({ key, format: 'der', type: 'spki' }),
    'an RSA public key',
  ).optional(),
});
type Variables = z.output<typeof variablesSchema>;

/** Each variable on the left is useless without the one on the right. */
const DEPENDENT_VARIABLES = [
  ['APPLE_BUNDLE_ID', 'APPLE_ROOT_CERTIFICATES'],
  ['APPLE_ROOT_CERTIFICATES', 'APPLE_BUNDLE_ID'],
  ['GOOGLE_PACKAGE_NAME', 'GOOGLE_PUBLIC_KEY'],
  ['GOOGLE_PUBLIC_KEY', 'GOOGLE_PACKAGE_NAME'],
] as const;

const environmentSchema = variablesSchema.superRefine((variables, context) => {
  for (const [name, requiredName] of DEPENDENT_VARIABLES) {
    if (variables[name] && !variables[requiredName]) {
      context.addIssue({ code: 'custom', path: [requiredName], message: `required with ${name}` });
    }
  }
});

function toSettings(variables: Variables) {
  const { APPLE_BUNDLE_ID: bundleId, APPLE_ROOT_CERTIFICATES: rootCertificates } = variables;
  const { GOOGLE_PACKAGE_NAME: packageName, GOOGLE_PUBLIC_KEY: publicKey } = variables;
  const port = variables.PORT ?? Number(new URL(variables.PUBLIC_URL).port || DEFAULT_PORT);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    /** An origin, without a trailing slash. */
    publicUrl: variables.PUBLIC_URL,
    /** Reaches this instance and no other, without a trailing slash. Relay routes name it. */
    instanceUrl: variables.INSTANCE_URL?.replace(/\/$/, '') ?? variables.PUBLIC_URL,
    /** An origin with a wildcard first label, under which each remote web app is framed. */
    appsUrl: variables.APPS_URL ?? null,
    host: variables.HOST,
    port,
    stunHost: variables.STUN_HOST ?? variables.HOST,
    stunPort: variables.STUN_PORT ?? port,
    redisUrl: variables.REDIS_URL ?? null,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    corsOrigins: variables.CORS_ORIGINS,
    /** Null lets anybody sign up. */
    allowedEmails: variables.ALLOWED_EMAILS ?? null,
    metricsToken: variables.METRICS_TOKEN ?? null,
    logLevel: variables.LOG_LEVEL,
    /** Per account. Null means unlimited. */
    relayBytesPerSecond: {
      free: variables.RELAY_FREE_BYTES_PER_SECOND,
      plus: variables.RELAY_PLUS_BYTES_PER_SECOND,
    },
    plusProductId: variables.PLUS_PRODUCT_ID,
    appleStore:
      bundleId && rootCertificates
        ? { bundleId, rootCertificates, environments: variables.APPLE_ENVIRONMENTS }
        : null,
    googleStore: packageName && publicKey ? { packageName, publicKey } : null,
  };
}

export type HubSettings = ReturnType<typeof toSettings>;
export type HubEnvironment = Partial<Record<keyof Variables, string>>;

/** Throws one line that names every invalid variable, and never quotes a value. */
export function parseHubSettings(environment: HubEnvironment): HubSettings {
  // Compose passes an unset variable as an empty string.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables);
  if (result.success) return toSettings(result.data);
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in variables ? 'invalid' : 'not set'} (${message})`;
  });
  throw new Error(problems.join('; '));
}
