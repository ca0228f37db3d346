import { MAX_FUTURE_ENTRY_MS, MINUTE_MS } from '@baby-tracker/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { PlatformPicker } from './platform-picker';
import { useServices } from '../../services/services';
import { useCurrentMinute } from '../../services/use-clock';
import { Chip } from '../../ui/controls/chip';
import { Column, Row } from '../../ui/layout/stacks';

const SHORTCUT_MINUTES = [5, 15, 30];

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
        {SHORTCUT_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min ago`}
            onPress={() => chooseMinutesAgo(minutes)}
          />
        ))}
        <Chip label="Now" onPress={() => chooseMinutesAgo(0)} />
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
