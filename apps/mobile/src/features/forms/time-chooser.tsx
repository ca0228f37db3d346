import { MAX_FUTURE_ENTRY_MS, MINUTE_MS } from '@baby-tracker/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { PlatformPicker } from './platform-picker';
import { useServices } from '../../services/services';
import { useCurrentMinute } from '../../services/use-clock';
import { Chip } from '../../ui/controls/chip';
import { Column, Row } from '../../ui/layout/stacks';

const SHORTCUTS = [
  { minutes: 5, label: '5 min ago' },
  { minutes: 15, label: '15 min ago' },
  { minutes: 30, label: '30 min ago' },
  { minutes: 60, label: '1 hour ago' },
  { minutes: 0, label: 'Now' },
];

interface TimeChooserProps {
  /** The time that the picker opens on. */
  time: number;
  onChange: (time: number) => void;
  /** Called once a choice is complete. The iOS wheel has no such moment, and stays open. */
  onClose: () => void;
}

/** Shortcuts to the recent past, and the platform's picker for any other time. */
export function TimeChooser({ time, onChange, onClose }: TimeChooserProps): ReactNode {
  const { clock } = useServices();
  const now = useCurrentMinute();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function chooseMinutesAgo(minutes: number): void {
    onChange(clock.getNow() - minutes * MINUTE_MS);
    onClose();
  }

  return (
    <Column gap={8}>
      <Row wraps justify="center">
        {SHORTCUTS.map(({ minutes, label }) => (
          <Chip key={minutes} label={label} onPress={() => chooseMinutesAgo(minutes)} />
        ))}
        <Chip
          label="Another time"
          icon={Calendar}
          isSelected={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </Row>
      {isPickerOpen && (
        <PlatformPicker
          mode="datetime"
          label="Date and time"
          time={time}
          maximumTime={now + MAX_FUTURE_ENTRY_MS}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    </Column>
  );
}
