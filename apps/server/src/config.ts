import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;

// Every check has its own message, because valibot's default messages quote the received value.
function createUrlSchema(protocolPattern: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.url('must be a URL'),
    v.regex(new RegExp(`^(${protocolPattern}):`), `must use the protocol ${protocolPattern}`),
  );
}

const integerSchema = v.pipe(v.string(), v.digits('must be a whole number'), v.transform(Number));

const environmentSchema = v.object(
  {
    DATABASE_URL: createUrlSchema('postgres|postgresql'),
    SMTP_URL: createUrlSchema('smtp|smtps'),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an e-mail address')),
    SERVER_SECRET: v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(integerSchema, '3000'),
    TRUSTED_PROXIES: v.optional(v.string()),
    REQUESTS_PER_MINUTE: v.optional(integerSchema, '3000'),
    LOG_LEVEL: v.optional(
      v.picklist(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
      'info',
    ),
  },
  'is required',
);

export type Config = v.InferOutput<typeof environmentSchema>;

class ConfigError extends Error {}

/** Throws a ConfigError that names every missing or invalid variable, without its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = v.safeParse(environmentSchema, environment, { abortPipeEarly: true });
  if (!result.success) {
    const problems = result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`);
    throw new ConfigError(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.output;
}

/** Reads the process environment. An invalid one prints one line and exits with status 1. */
export function loadConfigOrExit(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
