import { z } from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;

function createUrlSchema(protocolPattern, example) {
  return z.url({ protocol: protocolPattern, error: `must be a URL such as ${example}` });
}

function createWholeNumberSchema(max) {
  const message = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(message).int(message).min(0, message).max(max, message);
}

const databaseSchema = z.object({
  // Not z.url(): libpq's socket form, postgresql://user@/name, is not a WHATWG URL.
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
});

const serverSchema = databaseSchema
  .extend({
    PORT: createWholeNumberSchema(65_535).default(3000),
    PUBLIC_URL: createUrlSchema(/^https?$/, 'https://api.example.com'),
    AUTH_SECRET: z
      .string()
      .min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
    SMS_GATEWAY_URL: createUrlSchema(/^https?$/, 'https://sms.example.com/messages').optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMS_DAILY_LIMIT: createWholeNumberSchema(10_000_000).default(5000),
    TRUSTED_PROXY_COUNT: createWholeNumberSchema(10).default(0),
  })
  .refine((variables) => !variables.SMS_GATEWAY_URL || variables.SMS_GATEWAY_TOKEN, {
    path: ['SMS_GATEWAY_TOKEN'],
    // By default zod skips a refinement while another variable is missing.
    when: () => true,
  });

function parseEnvironment(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path: [name], message }) => `  ${name} ${name in variables ? message : 'is missing'}`,
  );
  throw new Error(['Invalid configuration:', ...problems].join('\n'));
}

/** For commands that need only the database. */
export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** Throws an error that names every missing or invalid variable. */
export function readConfiguration(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    smsGatewayUrl: variables.SMS_GATEWAY_URL,
    smsGatewayToken: variables.SMS_GATEWAY_TOKEN,
    smsDailyLimit: variables.SMS_DAILY_LIMIT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
  };
}
