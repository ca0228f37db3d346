import { createPrivateKey, type KeyObject } from 'node:crypto';
import { isIP } from 'node:net';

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

const booleanSchema = v.pipe(
  v.picklist(['true', 'false'], 'must be true or false'),
  v.transform((text) => text === 'true'),
);

const identifierSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'));

const secretSchema = v.pipe(
  v.string(),
  v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
);

const httpUrlSchema = createUrlSchema('https|http');

/** Accepts "\n" for a line break, as in a service account's JSON file. */
function parsePrivateKey(pem: string): KeyObject | null {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    return null;
  }
}

const privateKeySchema = v.pipe(
  v.string(),
  v.transform((pem): unknown => parsePrivateKey(pem)),
  v.custom<KeyObject>((key) => key !== null, 'must be a private key in PEM format'),
);

const listSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(',').map((item) => item.trim())),
);

/** Refuses the prefix length 0, which would let every client choose its IP address. */
function isIpRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

function createIceUrlsSchema(scheme: 'stun' | 'turn'): v.GenericSchema<string, string[]> {
  return v.pipe(
    listSchema,
    v.everyItem(
      (url) => new RegExp(`^${scheme}s?:[^\\s/]+$`).test(url),
      `must be comma-separated URLs like ${scheme}:host:3478`,
    ),
  );
}

const environmentSchema = v.object(
  {
    DATABASE_URL: createUrlSchema('postgres|postgresql'),
    SMTP_URL: createUrlSchema('smtp|smtps'),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an e-mail address')),
    SERVER_SECRET: secretSchema,
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(integerSchema, '3000'),
    TRUSTED_PROXIES: v.optional(
      v.pipe(
        listSchema,
        v.everyItem(isIpRange, 'must be comma-separated IP addresses or CIDR ranges'),
      ),
    ),
    REQUESTS_PER_MINUTE: v.optional(
      v.pipe(integerSchema, v.minValue(1, 'must be at least 1')),
      '3000',
    ),
    LOG_LEVEL: v.optional(
      v.picklist(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
      'info',
    ),
    APP_STORE_BUNDLE_ID: v.optional(identifierSchema),
    APP_STORE_ISSUER_ID: v.optional(identifierSchema),
    APP_STORE_KEY_ID: v.optional(identifierSchema),
    APP_STORE_PRIVATE_KEY: v.optional(privateKeySchema),
    APP_STORE_API_URL: v.optional(httpUrlSchema, 'https://api.storekit.apple.com'),
    APP_STORE_SANDBOX_API_URL: v.optional(httpUrlSchema, 'https://api.storekit-sandbox.apple.com'),
    GOOGLE_PLAY_PACKAGE_NAME: v.optional(identifierSchema),
    GOOGLE_PLAY_CLIENT_EMAIL: v.optional(identifierSchema),
    GOOGLE_PLAY_PRIVATE_KEY: v.optional(privateKeySchema),
    GOOGLE_PLAY_API_URL: v.optional(httpUrlSchema, 'https://androidpublisher.googleapis.com'),
    GOOGLE_PLAY_TOKEN_URL: v.optional(httpUrlSchema, 'https://oauth2.googleapis.com/token'),
    ACCEPT_TEST_PURCHASES: v.optional(booleanSchema, 'false'),
    STUN_URLS: v.optional(createIceUrlsSchema('stun')),
    TURN_URLS: v.optional(createIceUrlsSchema('turn')),
    TURN_SECRET: v.optional(secretSchema),
    TURN_RELAY_ONLY: v.optional(booleanSchema, 'false'),
  },
  'is required',
);

export type Config = v.InferOutput<typeof environmentSchema>;

/** The variables of a group are set together or not at all. */
const VARIABLE_GROUPS: (keyof Config)[][] = [
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'],
  ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_CLIENT_EMAIL', 'GOOGLE_PLAY_PRIVATE_KEY'],
  ['TURN_URLS', 'TURN_SECRET'],
];

function listDependencyProblems(config: Config): string[] {
  const problems = VARIABLE_GROUPS.flatMap((names) => {
    const presentName = names.find((name) => config[name] !== undefined);
    const missingNames = names.filter((name) => config[name] === undefined);
    return presentName === undefined
      ? []
      : missingNames.map((name) => `${name} is required with ${presentName}`);
  });
  if (config.TURN_RELAY_ONLY && config.TURN_URLS === undefined) {
    problems.push('TURN_URLS is required with TURN_RELAY_ONLY');
  }
  return problems;
}

class ConfigError extends Error {
  constructor(problems: string[]) {
    super(`Invalid configuration: ${problems.join('; ')}`);
  }
}

/** Throws a ConfigError that names every missing or invalid variable, without its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = v.safeParse(environmentSchema, environment, { abortPipeEarly: true });
  if (!result.success) {
    throw new ConfigError(
      result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`),
    );
  }
  const problems = listDependencyProblems(result.output);
  if (problems.length > 0) {
    throw new ConfigError(problems);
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
