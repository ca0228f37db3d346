import { ENTRY_TYPES, type EntryType } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { MORE_TYPES, QUICK_TYPES } from './entry-groups';
import { SwitchRow } from '../../ui/controls/switch-row';
import { useOverlays } from '../../ui/feedback/overlays';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { useLocalValue } from '../account/use-local-value';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { HIDDEN_ENTRY_TYPES } from '../entries/use-tracked-types';

function TypeSwitches({ title, types }: { title: string; types: EntryType[] }): ReactNode {
  const { showToast } = useOverlays();
  const [hiddenTypes, setHiddenTypes] = useLocalValue(HIDDEN_ENTRY_TYPES);

  async function setTracked(type: EntryType, isTracked: boolean): Promise<void> {
    const otherHiddenTypes = hiddenTypes.filter((hiddenType) => hiddenType !== type);
    const newHiddenTypes = isTracked ? otherHiddenTypes : [...otherHiddenTypes, type];
    if (newHiddenTypes.length === ENTRY_TYPES.length) {
      showToast({ message: 'Keep at least one on, so there is something to log.' });
    } else {
      await setHiddenTypes(newHiddenTypes);
    }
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
            isOn={!hiddenTypes.includes(type)}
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
        Switch off what you don’t use on this phone. Everything you’ve logged stays in History.
      </Text>
      <TypeSwitches title="On Today" types={QUICK_TYPES} />
      <TypeSwitches title="Under More" types={MORE_TYPES} />
    </Screen>
  );
}
