import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '../../services/date-time-picker';
import { useServices } from '../../services/services';
import { useRegionSettings } from '../../services/use-clock';
import { Column } from '../../ui/layout/stacks';
import { useAppColorScheme } from '../../ui/theme/theme';

/** The platform's date and time picker, in the app's theme and the device's clock format. */
export function PlatformPicker(
  props: Omit<DateTimePickerProps, 'timeZone' | 'uses24HourClock' | 'colorScheme'>,
): ReactNode {
  const { DateTimePicker } = useServices();
  const { timeZone, uses24HourClock } = useRegionSettings();
  return (
    <Column align="center">
      <DateTimePicker
        {...props}
        timeZone={timeZone}
        uses24HourClock={uses24HourClock}
        colorScheme={useAppColorScheme()}
      />
    </Column>
  );
}
