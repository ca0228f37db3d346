import type { Baby } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useBabies } from './babies-provider';
import { Chip } from '../../ui/controls/chip';
import { Row } from '../../ui/layout/stacks';

interface BabyChipsProps {
  babyId: string;
  onChange: (baby: Baby) => void;
  justify?: 'center';
}

/** Chooses the baby of one screen without changing the active baby. Renders nothing for one baby. */
export function BabyChips({ babyId, onChange, justify }: BabyChipsProps): ReactNode {
  const { babies } = useBabies();
  return (
    babies.length > 1 && (
      <Row wraps justify={justify} role="radiogroup" aria-label="Baby">
        {babies.map((baby) => (
          <Chip
            key={baby.id}
            role="radio"
            label={baby.payload.name}
            isSelected={baby.id === babyId}
            onPress={() => onChange(baby)}
          />
        ))}
      </Row>
    )
  );
}
