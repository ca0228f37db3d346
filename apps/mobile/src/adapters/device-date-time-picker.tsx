import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/date-time-picker';

function getBounds({ minimumTime, maximumTime }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  // The library throws if `minimumDate` is after `maximumDate`. A birth date that was entered in
  // another time zone can be after today.
  return {
    minimumDate:
      minimumTime === undefined
        ? undefined
        : new Date(Math.min(minimumTime, maximumTime ?? Infinity)),
    maximumDate: maximumTime === undefined ? undefined : new Date(maximumTime),
  };
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      {...getBounds(props)}
      accessibilityLabel={props.label}
      display="spinner"
      mode={props.mode}
      themeVariant={props.colorScheme}
      value={new Date(props.time)}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  );
}

/** Android has no combined picker, so mode "datetime" shows a date dialog and then a time dialog. */
function openAndroidDialog(props: DateTimePickerProps, mode: 'date' | 'time', value: Date): void {
  DateTimePickerAndroid.open({
    ...getBounds(props),
    mode,
    value,
    is24Hour: props.uses24HourClock,
    onDismiss: props.onClose,
    onError: props.onClose,
    onValueChange: (_event, date) => {
      if (mode === 'date' && props.mode === 'datetime') {
        openAndroidDialog(props, 'time', date);
      } else {
        props.onChange(date.getTime());
        props.onClose();
      }
    },
  });
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const openFirstDialog = useEffectEvent(() =>
    openAndroidDialog(props, 'date', new Date(props.time)),
  );
  useEffect(() => openFirstDialog(), []);
  return null;
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
