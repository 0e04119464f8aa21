import { z } from 'zod';

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;
const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const databaseUrlMessage = 'must be a PostgreSQL URL, such as postgresql://user:password@host/name';
const databaseUrlSchema = z
  .string(databaseUrlMessage)
  .regex(/^postgres(ql)?:\/\//, databaseUrlMessage);

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(PROXY_RANGE_NAMES),
]);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((proxy) => proxy.trim()))
  .refine(
    (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
    `must be a comma-separated list of IP addresses, CIDR ranges or ${PROXY_RANGE_NAMES.join(', ')}`,
  );

const rateLimitSchema = createIntegerSchema(1, 1_000_000_000);
const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' });

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    TRUSTED_PROXIES: proxyListSchema.optional(),
    // 300 people behind one address, each loading the page and then the payload, twice over.
    READ_LIMIT_PER_MINUTE: rateLimitSchema.default(1200),
    PUBLISH_LIMIT_PER_MINUTE: rateLimitSchema.default(60),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    APP_STORE_URL: storeUrlSchema.optional(),
    PLAY_STORE_URL: storeUrlSchema.optional(),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    readLimitPerMinute: variables.READ_LIMIT_PER_MINUTE,
    publishLimitPerMinute: variables.PUBLISH_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
    storeUrls: { appStore: variables.APP_STORE_URL, playStore: variables.PLAY_STORE_URL },
  }));

export type Config = z.infer<typeof configSchema>;

/**
 * A blank variable counts as unset. The error names each invalid variable and omits its value,
 * which may hold a password.
 */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error(['invalid configuration', ...lines].join('\n'));
}
