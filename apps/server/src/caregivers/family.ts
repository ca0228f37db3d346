import type { Family, Profile } from '@baby-tracker/domain';
import { eq, sql } from 'drizzle-orm';

import { caregivers } from './tables';
import { profiles } from '../accounts/tables';
import type { Database } from '../database/database';

const sharingColumns = {
  id: caregivers.id,
  isAccepted: sql<boolean>`${caregivers.caregiverId} IS NOT NULL`,
  accountId: profiles.id,
  displayName: sql<string>`coalesce(${profiles.displayName}, '')`,
};

export async function getFamily(database: Database, profile: Profile): Promise<Family> {
  return {
    caregivers: await database
      .select({ ...sharingColumns, email: caregivers.email })
      .from(caregivers)
      .leftJoin(profiles, eq(profiles.id, caregivers.caregiverId))
      .where(eq(caregivers.ownerId, profile.id))
      .orderBy(caregivers.invitedAt),
    inviters: await database
      .select({ ...sharingColumns, email: profiles.email })
      .from(caregivers)
      .innerJoin(profiles, eq(profiles.id, caregivers.ownerId))
      .where(eq(caregivers.email, profile.email))
      .orderBy(caregivers.invitedAt),
  };
}
