import { phoneField, refuse } from '@yuzhny-stol/contract';
import envPaths from 'env-paths';
import { z } from 'zod';
import { CommandError } from './command-error';
import { typedPath } from './paths';
import type { Settings } from './settings';

export const SHORTEST_SECRET = 32;

const webAddress = z.url({ protocol: /^https?$/ });
const positiveWhole = z.coerce.number().int().min(1);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
// A range of every address would let any client name its own.
const proxies = z.array(proxy.refine((range) => !range.endsWith('/0')));

function toPattern(source: string, context: z.RefinementCtx): RegExp {
  try {
    return new RegExp(source);
  } catch {
    return refuse(context, 'invalid');
  }
}

export function isGatewayTemplate(address: string): boolean {
  return /\{(phone|code|text)\}/.test(address);
}

/** Each description completes "X must be …". */
const environmentSchema = z.object({
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an IP address or a host name, without a port'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(3000)
    .describe('a whole number from 0 to 65535'),
  DATA_DIR: z.string().default(envPaths('yuzhny-stol', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    // The address of a Unix socket has a user and no host.
    .refine((address) => URL.canParse(address.replace('@/', '@localhost/')))
    .optional()
    .describe(
      'an address like postgres://user:password@host:5432/database, with any / # ? in the password percent-encoded',
    ),
  SECRET: z
    .string()
    .min(SHORTEST_SECRET)
    .optional()
    .describe(`at least ${SHORTEST_SECRET} random characters; try: openssl rand -hex 32`),
  ADMIN_PHONE: phoneField.optional().describe('a Russian phone number, like +79001234567'),
  CODE_GATEWAY_URL: webAddress.optional().describe('an http:// or https:// address'),
  CODE_GATEWAY_OK: z
    .string()
    .transform(toPattern)
    .optional()
    .describe("a regular expression that the gateway's answer matches when a code is sent"),
  CODES_PER_HOUR: positiveWhole.default(500).describe('a whole number from 1 up'),
  PUBLIC_URL: webAddress
    .transform((address) => new URL(address).origin)
    .optional()
    .describe('an http:// or https:// address'),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^([0-9a-f]{2}:?){32}$/i)
    .optional()
    .describe('a SHA-256 fingerprint as keytool prints it, like 14:6D:E9:…'),
  TRUST_PROXY: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(/[\s,]+/)))
    .pipe(proxies)
    .optional()
    .describe('the addresses of your proxies, with commas, like 127.0.0.1,10.0.0.0/8, or none'),
  RATE_LIMIT: positiveWhole.default(6000).describe('a whole number from 1 up'),
  WAITING_ORDER_LIMIT: positiveWhole.optional().describe('a whole number from 1 up'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'])
    .optional()
    .describe('silent, error, warn or info'),
});
export type Environment = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. A refusal never repeats a value, which may be a secret. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(variables).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (data) return { ...data, DATA_DIR: typedPath(data.DATA_DIR, variables) };

  const complaints = Object.entries(environmentSchema.shape)
    .filter(([name]) => error.issues.some(({ path }) => path[0] === name))
    .map(([name, { description }]) => `${name} must be ${description}`);
  throw new CommandError(complaints.join('\n'));
}

export function settingsFrom(environment: Environment, secret: string): Settings {
  return {
    demo: false,
    secret,
    adminPhones: environment.ADMIN_PHONE ? [environment.ADMIN_PHONE] : [],
    rateLimit: environment.RATE_LIMIT,
    codesPerHour: environment.CODES_PER_HOUR,
    waitingOrderLimit: environment.WAITING_ORDER_LIMIT ?? 5,
    publicUrl: environment.PUBLIC_URL,
    androidCertificate: environment.ANDROID_CERT_SHA256,
    trustedProxies: environment.TRUST_PROXY,
  };
}
