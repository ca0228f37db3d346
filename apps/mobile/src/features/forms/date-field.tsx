import {
  getDayRange,
  getLocalDate,
  getZonedTime,
  NOON_MINUTE_OF_DAY,
  type LocalDate,
} from '@baby-tracker/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import { PlatformPicker } from './platform-picker';
import { useFormatter } from './use-formatter';
import { useRegionSettings, useToday } from '../../services/use-clock';
import { PickerField } from '../../ui/fields/picker-field';

interface DatePickerProps {
  label: string;
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...props
}: DatePickerProps): ReactNode {
  const { timeZone } = useRegionSettings();
  return (
    <PlatformPicker
      {...props}
      mode="date"
      time={getZonedTime(value, NOON_MINUTE_OF_DAY, timeZone)}
      minimumTime={
        minimumDate === undefined ? undefined : getDayRange(minimumDate, timeZone).startTime
      }
      maximumTime={
        maximumDate === undefined ? undefined : getDayRange(maximumDate, timeZone).endTime - 1
      }
      onChange={(time) => onChange(getLocalDate(time, timeZone))}
    />
  );
}

interface DateFieldProps extends Omit<DatePickerProps, 'value' | 'onClose'> {
  value: LocalDate | null;
  /** The date that an empty field takes when its picker opens. Today by default. */
  suggestedDate?: LocalDate | null;
  error?: string;
  onClear?: () => void;
}

export function DateField({
  value,
  suggestedDate,
  error,
  onClear,
  ...pickerProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const shownDate = value ?? suggestedDate ?? today;
  return (
    <PickerField
      label={pickerProps.label}
      icon={Calendar}
      valueText={value === null ? null : formatDate(value)}
      error={error}
      // The iOS wheel reports only changes, so the date that it opens on must already be the value.
      onOpen={() => pickerProps.onChange(shownDate)}
      onClear={onClear}
      renderPicker={(closePicker) => (
        <DatePicker {...pickerProps} value={shownDate} onClose={closePicker} />
      )}
    />
  );
}
