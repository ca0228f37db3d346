import { ENTRY_TYPES, type EntryType } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { MORE_TYPES, QUICK_TYPES } from './entry-groups';
import { SwitchRow } from '../../ui/controls/switch-row';
import { useOverlays } from '../../ui/feedback/overlays';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { useAccount } from '../account/use-account';
import { useWrites } from '../account/use-writes';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { HIDDEN_ENTRY_TYPES, useTrackedTypes } from '../entries/use-tracked-types';

function TypeSwitches({ title, types }: { title: string; types: EntryType[] }): ReactNode {
  const { showToast } = useOverlays();
  const { store } = useAccount();
  const { runWrite } = useWrites();
  const trackedTypes = useTrackedTypes();

  // The stored value is read again, because a quick second tap can come before the next render.
  function setTracked(type: EntryType, isTracked: boolean): Promise<unknown> {
    return runWrite(async (writer) => {
      const otherTypes = store.getValue(HIDDEN_ENTRY_TYPES).filter((other) => other !== type);
      const hiddenTypes = isTracked ? otherTypes : [...otherTypes, type];
      if (hiddenTypes.length === ENTRY_TYPES.length) {
        showToast({
          message: 'Keep at least one on, so there is something to log.',
          isError: true,
        });
      } else {
        await writer.setValue(HIDDEN_ENTRY_TYPES, hiddenTypes);
      }
    });
  }

  return (
    <Section title={title}>
      <ListGroup>
        {types.map((type) => (
          <SwitchRow
            key={type}
            icon={ENTRY_KINDS[type].icon}
            tone={ENTRY_KINDS[type].tone}
            title={ENTRY_KINDS[type].label}
            isOn={trackedTypes.includes(type)}
            onChange={(isOn) => setTracked(type, isOn)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function TrackingScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="What you track" />}>
      <Text color="textMuted">
        Switch off what you don’t use on this phone. Its reminders stop too. Everything you’ve
        logged stays in History.
      </Text>
      <TypeSwitches title="On Today" types={QUICK_TYPES} />
      <TypeSwitches title="Under More" types={MORE_TYPES} />
    </Screen>
  );
}
