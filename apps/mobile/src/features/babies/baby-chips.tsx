import type { Baby } from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVE_BABY_ID, useBabies } from './babies-provider';
import { BabyAvatar } from './baby-avatar';
import { Chip } from '../../ui/controls/chip';
import type { PressHandler } from '../../ui/controls/touchable';
import { Row } from '../../ui/layout/stacks';
import { useLocalValue } from '../account/use-local-value';

interface BabyChipProps {
  baby: Baby;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: PressHandler;
}

export function BabyChip({ baby, ...chipProps }: BabyChipProps): ReactNode {
  return (
    <View style={styles.chip}>
      <Chip
        {...chipProps}
        label={baby.payload.name}
        labelLineCount={1}
        leading={
          <View style={styles.avatar}>
            <BabyAvatar baby={baby} size={28} />
          </View>
        }
      />
    </View>
  );
}

interface BabyChipsProps {
  babyId: string;
  onChange: (baby: Baby) => unknown;
  /** Offers only the babies in this owner's log. */
  ownerId?: string;
  justify?: 'center';
}

/** Names the baby of a screen, and offers the others. Renders nothing for an only baby. */
export function BabyChips({ babyId, onChange, ownerId, justify }: BabyChipsProps): ReactNode {
  const { babies } = useBabies();
  const options = babies.filter((baby) => ownerId === undefined || baby.ownerId === ownerId);
  return (
    babies.length > 1 && (
      <Row wraps justify={justify} role="radiogroup" aria-label="Baby">
        {options.map((baby) => (
          <BabyChip
            key={baby.id}
            role="radio"
            baby={baby}
            isSelected={baby.id === babyId}
            onPress={() => onChange(baby)}
          />
        ))}
      </Row>
    )
  );
}

/** `BabyChips` that switch the active baby. */
export function ActiveBabyChips(): ReactNode {
  const { activeBaby } = useBabies();
  const [, setActiveBabyId] = useLocalValue(ACTIVE_BABY_ID);
  return <BabyChips babyId={activeBaby.id} onChange={({ id }) => setActiveBabyId(id)} />;
}

const styles = StyleSheet.create({
  // A long name leaves room for a second chip. The padding holds the chip's hit slop.
  chip: { maxWidth: '62%', marginVertical: -4, paddingVertical: 4 },
  avatar: { marginLeft: -9 },
});
