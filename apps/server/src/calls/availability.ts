import { eq } from 'drizzle-orm';

import { socketConnections } from '../realtime/tables';
import type { ServerContext } from '../server-context';

export async function isConsultantOnline({ database }: ServerContext): Promise<boolean> {
  return (await database.$count(socketConnections, eq(socketConnections.role, 'consultant'))) > 0;
}
