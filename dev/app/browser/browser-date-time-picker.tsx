import type { DateTimePickerProps } from '@baby-tracker/mobile/src/services/date-time-picker';
import { COLORS, RADIUS, TYPOGRAPHY } from '@baby-tracker/mobile/src/ui/theme/tokens';
import type { ReactNode } from 'react';

import { formatPickerText, parsePickerText } from '../fakes/picker-text';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { surface, text, border } = COLORS[props.colorScheme];
  return (
    <input
      type={props.mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={props.label}
      defaultValue={formatPickerText(props)}
      onChange={({ target }) => {
        const time = parsePickerText(target.value, props.timeZone);
        if (time !== null) {
          props.onChange(time);
        }
      }}
      style={{
        colorScheme: props.colorScheme,
        padding: 14,
        font: `16px ${TYPOGRAPHY.body.fontFamily}`,
        color: text,
        background: surface,
        border: `1px solid ${border}`,
        borderRadius: RADIUS.control,
      }}
    />
  );
}
