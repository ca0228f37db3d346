import { use, type ReactNode } from 'react';

import { ThemeSettingContext } from './appearance-provider';
import {
  NIGHT_END_HOUR,
  NIGHT_START_HOUR,
  THEME_PREFERENCES,
  type ThemePreference,
} from './theme-preference';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/layout/list';
import { Text } from '../../ui/text';
import { useFormatter } from '../forms/use-formatter';

const LABELS: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  dark_at_night: 'Dark at night',
};
const OPTIONS = THEME_PREFERENCES.map((value) => ({ value, label: LABELS[value] }));

export function ThemeSection(): ReactNode {
  const { preference, savePreference } = use(ThemeSettingContext);
  const { formatHour } = useFormatter();
  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        options={OPTIONS}
        value={preference}
        onChange={savePreference}
      />
      {preference === 'dark_at_night' && (
        <Text variant="caption" color="textMuted">
          Dark from {formatHour(NIGHT_START_HOUR)} to {formatHour(NIGHT_END_HOUR)}.
        </Text>
      )}
    </Section>
  );
}
