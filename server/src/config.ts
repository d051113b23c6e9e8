import { z } from 'zod';

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Variables that every process reads. */
export const processConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Variables of the HTTP layer. */
export const httpConfigSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
});

export type HttpConfig = z.infer<typeof httpConfigSchema>;

/**
 * Validates environment variables, treating an empty one as unset. The error names every invalid
 * variable but not its value, which may be a credential.
 */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}
