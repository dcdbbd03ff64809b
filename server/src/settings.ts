import path from 'node:path';
import { z } from 'zod';

const MB = 1024 * 1024;
const PROJECT_ROOT = path.resolve(__dirname, '../..');
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug', 'trace'] as const;

const count = (fallback: number) =>
  z.coerce.number('must be a whole number from 1').int().min(1).default(fallback);

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges, separated by commas',
);

/** Each is read from the environment under its name in capitals: `logLevel` from LOG_LEVEL. */
const schema = z.object({
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database')
    .optional(),
  databaseConnections: count(10),
  host: z.string().default('0.0.0.0'),
  port: z.coerce.number('must be a port number').int().min(0).max(65535).default(8787),
  logLevel: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  trustedProxies: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxy))
    .optional(),
  crewAppDir: z
    .string()
    .default('dist/web/crew')
    .transform((folder) => path.resolve(PROJECT_ROOT, folder)),
  crashCollectorUrl: z
    .url({
      protocol: /^https?$/,
      hostname: /^[\w.-]+$/,
      error: 'must be a Sentry DSN or its origin',
    })
    .transform((address) => new URL(address).origin)
    .optional(),
  maxLedgerBytes: count(2 * MB),
  maxReceiptBytes: count(2 * MB),
  maxReceiptTotalBytes: count(18 * MB),
  maxReceipts: count(5000),
  retentionDays: count(180),
  requestsPerMinute: count(1200),
  guessesPerHour: count(120),
  newPursesPerDay: count(100),
});

export type Settings = z.infer<typeof schema>;

const variableFor = (setting: string): string => setting.replace(/[A-Z]/g, '_$&').toUpperCase();

/** Throws one line that names the first variable at fault. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.keys(schema.shape).map((key) => [
    key,
    env[variableFor(key)]?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${variableFor(String(issue?.path[0]))} ${issue?.message}`);
}
