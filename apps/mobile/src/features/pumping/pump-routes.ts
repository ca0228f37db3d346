import type { Entry, RecordKey } from '@baby-tracker/domain';
import { router } from 'expo-router';

import { openEntryForm } from '../entries/entry-kinds';

export const VOLUME_SHEET_PATH = '/sheets/pump-volume';

export function openPumpTimer({ id }: RecordKey): void {
  router.navigate({ pathname: '/pump', params: { id } });
}

export function openVolumeSheet({ ownerId, id }: RecordKey): void {
  router.navigate({ pathname: VOLUME_SHEET_PATH, params: { ownerId, id } });
}

/** Asks for the volume of `session` if that is missing, and otherwise opens its form. */
export function openPumpSession(session: Entry<'pump_session'>): void {
  if (session.payload.volumeMissing) {
    openVolumeSheet(session);
  } else {
    openEntryForm('pump_session', session);
  }
}
