import { formatAge, type Baby } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ACTIVE_BABY_ID, useBabies } from './babies-provider';
import { BabyAvatar } from './baby-avatar';
import { useToday } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { ListGroup, ListRow, useListIconSize, type ListRowProps } from '../../ui/layout/list';
import { Sheet } from '../../ui/layout/sheet';
import { Column, Row } from '../../ui/layout/stacks';
import { useCloseScreen } from '../../ui/layout/use-close-screen';
import { Text } from '../../ui/text';
import { useLocalValue } from '../account/use-local-value';

export function BabyRow({
  baby,
  ...rowProps
}: { baby: Baby } & Omit<ListRowProps, 'title'>): ReactNode {
  const today = useToday();
  const iconSize = useListIconSize();
  return (
    <ListRow
      {...rowProps}
      leading={<BabyAvatar baby={baby} size={iconSize} />}
      title={baby.payload.name}
      detail={formatAge(baby.payload.birthDate, today)}
    />
  );
}

/** The active baby's name and age, which open the switcher. */
export function BabySwitcherButton(): ReactNode {
  const { activeBaby } = useBabies();
  const { name, birthDate } = activeBaby.payload;
  const age = formatAge(birthDate, useToday());
  return (
    <Touchable
      label={`Switch baby: ${name}, ${age}`}
      onPress={() => router.navigate('/sheets/babies')}
      style={{ flex: 1 }}
    >
      <Row gap={12}>
        <BabyAvatar baby={activeBaby} size={48} />
        <Column flex={1}>
          <Row gap={4}>
            <Text variant="heading" numberOfLines={1}>
              {name}
            </Text>
            <Icon glyph={ChevronDown} size={18} />
          </Row>
          <Text variant="caption" color="textMuted">
            {age}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

export function BabySwitcherSheet(): ReactNode {
  const { babies, activeBaby } = useBabies();
  const [, setActiveBabyId] = useLocalValue(ACTIVE_BABY_ID);
  const closeScreen = useCloseScreen();

  async function selectBaby({ id }: Baby): Promise<void> {
    await setActiveBabyId(id);
    closeScreen();
  }

  return (
    <Sheet
      title="Your babies"
      footer={
        <Button
          label="Add a baby"
          icon={Plus}
          variant="tinted"
          onPress={() => router.replace('/baby')}
        />
      }
    >
      <ListGroup>
        {babies.map((baby) => (
          <BabyRow
            key={baby.id}
            baby={baby}
            role="radio"
            aria-checked={baby === activeBaby}
            trailing={baby === activeBaby && <Icon glyph={Check} color="primary" />}
            onPress={() => selectBaby(baby)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
