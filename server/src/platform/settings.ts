import { phoneField } from '@yuzhny-stol/contract';
import envPaths from 'env-paths';
import { z } from 'zod';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default(envPaths('yuzhny-stol', { suffix: '' }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SECRET: z.string().optional(),
  ADMIN_PHONE: phoneField.optional(),
  CODE_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  RATE_LIMIT: z.coerce.number().int().min(1).default(6000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
});
export type Environment = z.infer<typeof environmentSchema>;

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  return environmentSchema.parse(Object.fromEntries(given));
}

/** What the running app needs to know, once the environment has been resolved. */
export interface Settings {
  demo: boolean;
  secret: string;
  adminPhone: string | null;
  /** Requests a minute from one address. */
  rateLimit: number;
}
