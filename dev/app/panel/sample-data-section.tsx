import { MAX_PUSH_RECORD_COUNT, pushEndpoint } from '@baby-tracker/domain';
import { createApiClient } from '@baby-tracker/mobile/src/api/api-client';
import { readStoredSession } from '@baby-tracker/mobile/src/features/session/session-store';
import { useServices, type Services } from '@baby-tracker/mobile/src/services/services';
import { useState, type ReactNode } from 'react';

import { PanelButton, PanelSection } from './panel-controls';
import { createSampleRecords } from '../sample-data/sample-records';

const DAY_COUNTS = { 'Load 6 weeks': 42, '4 days': 4, '1 year': 365, '3 years': 1095 };

/** Pushes a new sample baby to the server, as another phone would. Returns the outcome as text. */
async function loadSampleData(services: Services, dayCount: number): Promise<string> {
  const session = await readStoredSession(services.secureStorage);
  if (session === null) {
    return 'Sign in first.';
  }
  const { clock, createId } = services;
  const ownerId = session.profile.id;
  const api = createApiClient(services, { token: session.token, onSessionEnd: () => undefined });
  const records = createSampleRecords({
    ownerId,
    dayCount,
    createId,
    now: clock.getNow(),
    timeZone: clock.getRegionSettings().timeZone,
  });
  for (let index = 0; index < records.length; index += MAX_PUSH_RECORD_COUNT) {
    const result = await api.sendRequest(pushEndpoint, {
      ownerId,
      records: records.slice(index, index + MAX_PUSH_RECORD_COUNT),
    });
    if (result.status !== 'ok') {
      return result.message;
    }
  }
  return `Added a sample baby with ${records.length - 1} entries. Choose her in the baby switcher.`;
}

export function SampleDataSection(): ReactNode {
  const services = useServices();
  const [status, setStatus] = useState('');
  return (
    <PanelSection title="Sample data" status={status}>
      {Object.entries(DAY_COUNTS).map(([label, dayCount]) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => loadSampleData(services, dayCount).then(setStatus)}
        />
      ))}
    </PanelSection>
  );
}
