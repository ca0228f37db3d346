import { getMinuteOfDay } from '@baby-tracker/domain';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { isDarkTheme, writeThemePreference, type ThemePreference } from './theme-preference';
import { useServices } from '../../services/services';
import { useClockValue, useRegionSettings } from '../../services/use-clock';
import { ColorSchemeContext } from '../../ui/theme/theme';
import { COLORS } from '../../ui/theme/tokens';

interface ThemeSetting {
  preference: ThemePreference;
  savePreference: (preference: ThemePreference) => Promise<void>;
}

export const ThemeSettingContext = createContext<ThemeSetting>({
  preference: 'system',
  savePreference: () => Promise.resolve(),
});

export function AppearanceProvider({
  initialPreference,
  children,
}: {
  initialPreference: ThemePreference;
  children: ReactNode;
}): ReactNode {
  const { secureStorage } = useServices();
  const { timeZone } = useRegionSettings();
  const [preference, setPreference] = useState(initialPreference);
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = useClockValue((now) =>
    isDarkTheme(preference, isSystemDark, getMinuteOfDay(now, timeZone)),
  );
  const colorScheme = isDark ? 'dark' : 'light';
  const { background } = COLORS[colorScheme];

  // The root view and the navigator show between screens, where their defaults would flash white.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  const themeSetting = useMemo<ThemeSetting>(
    () => ({
      preference,
      savePreference: (newPreference) => {
        setPreference(newPreference);
        return writeThemePreference(secureStorage, newPreference);
      },
    }),
    [preference, secureStorage],
  );

  return (
    <ThemeSettingContext value={themeSetting}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      </ColorSchemeContext>
    </ThemeSettingContext>
  );
}
