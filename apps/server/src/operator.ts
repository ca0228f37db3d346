import * as v from 'valibot';

import { loadConfigOrExit } from './config';
import { createDatabase } from './database/database';
import { commandSchema, runCommand, USAGE } from './operator-commands';
import { SocketHub } from './realtime/socket-hub';
import { awaitOrExit, migrateDatabaseOrExit } from './startup';

const command = v.safeParse(commandSchema, process.argv.slice(2));
if (!command.success) {
  console.error(USAGE);
  process.exit(1);
}
const config = loadConfigOrExit();
await migrateDatabaseOrExit(config);

const database = createDatabase(config.DATABASE_URL, () =>
  console.error('A database connection failed'),
);
const socketHub = new SocketHub(database, console);
const output = await awaitOrExit(
  runCommand({ database, socketHub }, command.output),
  `${command.output[0]} failed`,
);
await database.$client.end();

if (output === null) {
  console.error(`${command.output.join(' ')}: not found`);
  process.exit(1);
}
console.log(output);
