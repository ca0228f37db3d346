import type { Config } from './config';
import { migrateDatabase } from './database/database';

function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) {
    return 'no error code';
  }
  return 'code' in error ? String(error.code) : getErrorCode(error.cause);
}

/**
 * If `step` rejects, prints one line and exits with status 1. The line has the error's code and
 * omits its message, which can quote a setting or a query parameter.
 */
export async function awaitOrExit<Result>(
  step: Promise<Result>,
  failureMessage: string,
): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    console.error(`${failureMessage} (${getErrorCode(error)})`);
    process.exit(1);
  }
}

export function migrateDatabaseOrExit(config: Config): Promise<void> {
  return awaitOrExit(
    migrateDatabase(config.DATABASE_URL),
    'Cannot connect to or migrate the database. Check DATABASE_URL and that PostgreSQL is running',
  );
}
