import { parseJsonAs } from '@baby-tracker/domain';
import * as v from 'valibot';

import type { SecureStorage } from '../../services/secure-storage';

// The theme applies before any account's database is open, so it is kept beside the session.
const STORAGE_KEY = 'themePreference';

export const NIGHT_START_HOUR = 19;
export const NIGHT_END_HOUR = 7;

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'dark_at_night'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export async function readThemePreference(secureStorage: SecureStorage): Promise<ThemePreference> {
  return (
    parseJsonAs(v.picklist(THEME_PREFERENCES), await secureStorage.getItem(STORAGE_KEY)) ?? 'system'
  );
}

export function writeThemePreference(
  secureStorage: SecureStorage,
  preference: ThemePreference,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(preference));
}

export function isDarkTheme(
  preference: ThemePreference,
  isSystemDark: boolean,
  minuteOfDay: number,
): boolean {
  if (preference === 'dark_at_night') {
    return minuteOfDay >= NIGHT_START_HOUR * 60 || minuteOfDay < NIGHT_END_HOUR * 60;
  }
  return preference === 'system' ? isSystemDark : preference === 'dark';
}
