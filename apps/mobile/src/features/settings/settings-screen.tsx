import { buildUpdateChange, type UnitSystem } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { AccountSection } from './account-section';
import { BackupRow } from './backup-row';
import { FeedIcon } from '../../ui/art/activity-icons';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SwitchRow } from '../../ui/controls/switch-row';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow, Section } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { useLocalValue } from '../account/use-local-value';
import { useWrites } from '../account/use-writes';
import { ThemeSection } from '../appearance/theme-section';
import { useBabies } from '../babies/babies-provider';
import { UNIT_OPTIONS } from '../babies/baby-fields';
import { BabyRow } from '../babies/baby-switcher';
import { SUGGESTS_LAST_SIDE } from '../breastfeeding/use-next-side';
import { SubscriptionRow } from '../subscription/subscription-rows';

function FamilySection(): ReactNode {
  return (
    <Section title="Family">
      <ListGroup>
        {useBabies().babies.map((baby) => (
          <BabyRow
            key={baby.id}
            baby={baby}
            onPress={() => router.navigate({ pathname: '/baby', params: { id: baby.id } })}
          />
        ))}
        <ListRow icon={Plus} title="Add a baby" onPress={() => router.navigate('/baby')} />
        <ListRow
          icon={Users}
          tone="sleep"
          title="Caregivers"
          detail="Log together, each on your own phone"
          onPress={() => router.navigate('/caregivers')}
        />
      </ListGroup>
    </Section>
  );
}

/** Units are stored with each baby. This changes them for the active baby and its siblings. */
function UnitsSection(): ReactNode {
  const { babies, activeBaby } = useBabies();
  const { saveChanges } = useWrites();

  function saveUnits(units: UnitSystem): Promise<unknown> {
    const siblings = babies.filter(({ ownerId }) => ownerId === activeBaby.ownerId);
    return saveChanges(siblings.map((baby) => buildUpdateChange(baby, { payload: { units } })));
  }

  return (
    <Section title="Units">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={activeBaby.payload.units}
        onChange={saveUnits}
      />
    </Section>
  );
}

function LoggingSection(): ReactNode {
  const [suggestsLastSide, setSuggestsLastSide] = useLocalValue(SUGGESTS_LAST_SIDE);
  return (
    <Section title="Logging">
      <ListGroup>
        <ListRow
          icon={Bluetooth}
          tone="pump"
          title="Pump pairing"
          detail="Log sessions automatically"
          onPress={() => router.navigate('/pump-pairing')}
        />
        <ListRow
          icon={Bell}
          tone="bottle"
          title="Reminders"
          detail="For the next feed, pump or medicine"
          onPress={() => router.navigate('/reminders')}
        />
        <ListRow
          icon={ListChecks}
          tone="diaper"
          title="What you track"
          detail="Hide what you don’t use"
          onPress={() => router.navigate('/tracking')}
        />
        <SwitchRow
          icon={FeedIcon}
          tone="feed"
          title="Start where I finished"
          detail="Suggest the last side again"
          isOn={suggestsLastSide}
          onChange={setSuggestsLastSide}
        />
        <ListRow
          icon={Download}
          title="Import from another app"
          onPress={() => router.navigate('/import')}
        />
      </ListGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ListGroup>
        <BackupRow />
      </ListGroup>
      <FamilySection />
      <UnitsSection />
      <ThemeSection />
      <LoggingSection />
      <AccountSection>
        <SubscriptionRow />
      </AccountSection>
    </Screen>
  );
}
