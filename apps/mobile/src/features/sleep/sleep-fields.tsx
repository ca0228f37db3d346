import { formatCompactDuration } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useCurrentMinute } from '../../services/use-clock';
import { Chip } from '../../ui/controls/chip';
import { PickerField } from '../../ui/fields/picker-field';
import type { Glyph } from '../../ui/icon';
import { HeroCard } from '../../ui/layout/card';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { TimeChooser } from '../forms/time-chooser';
import { useFormatter } from '../forms/use-formatter';

const SHORTCUT_SECONDS = [20, 45, 60, 120].map((minutes) => minutes * 60);

/** The length of a sleep, which is null until both times are chosen, and shortcuts that set it. */
export function SleepDurationCard({
  durationSeconds,
  onChange,
}: {
  durationSeconds: number | null;
  onChange: (durationSeconds: number) => void;
}): ReactNode {
  return (
    <HeroCard tone="sleep">
      <Text variant="display">
        {durationSeconds === null ? 'How long?' : formatCompactDuration(durationSeconds)}
      </Text>
      <Row wraps>
        {SHORTCUT_SECONDS.map((seconds) => (
          <Chip
            key={seconds}
            label={formatCompactDuration(seconds)}
            tone="sleep"
            isSelected={seconds === durationSeconds}
            onPress={() => onChange(seconds)}
          />
        ))}
      </Row>
    </HeroCard>
  );
}

interface SleepTimeFieldProps {
  value: number | null;
  onChange: (time: number) => void;
  error?: string;
  label: string;
  icon: Glyph;
  /** The time that the picker of an empty field opens on. Null stands for now. */
  suggestedTime: number | null;
}

export function SleepTimeField({
  value,
  onChange,
  suggestedTime,
  ...fieldProps
}: SleepTimeFieldProps): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  return (
    <PickerField
      {...fieldProps}
      valueText={value === null ? null : formatRelativeTime(value, now)}
      renderPicker={(closePicker) => (
        <TimeChooser
          time={value ?? suggestedTime ?? now}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
