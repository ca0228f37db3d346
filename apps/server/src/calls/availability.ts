import { eq } from 'drizzle-orm';

import { socketConnections } from '../realtime/tables';
import type { ServerContext } from '../server-context';

export async function isConsultantOnline({ database }: ServerContext): Promise<boolean> {
  return (await database.$count(socketConnections, eq(socketConnections.role, 'consultant'))) > 0;
}

/** Reaches every connected parent, so it follows only the first arrival and the last departure. */
export function announceAvailabilityChange({ socketHub }: ServerContext): Promise<void> {
  return socketHub.sendToRole('parent', { type: 'helpline_changed' });
}
