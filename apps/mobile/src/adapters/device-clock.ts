import type { RegionSettings } from '@baby-tracker/domain';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Clock } from '../services/clock';

function readRegionSettings(): RegionSettings {
  const [{ languageTag, measurementSystem }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  // On iOS, Hermes accepts a device zone that Foundation does not list, such as "US/Pacific", only
  // after a format without a `timeZone` option has been constructed in that zone.
  const localeDefaults = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    locale: languageTag,
    timeZone: timeZone ?? localeDefaults.timeZone,
    uses24HourClock: uses24hourClock ?? localeDefaults.hour12 === false,
    // The UK system measures milk in milliliters, and its fluid ounce is not the app's.
    usesImperialUnits: measurementSystem === 'us',
  };
}

export function createDeviceClock(): Clock {
  let regionSettings = readRegionSettings();
  // This listener is added before any component's, so components read the new settings.
  AppState.addEventListener('change', () => {
    const currentSettings = readRegionSettings();
    if (!shallow(currentSettings, regionSettings)) {
      regionSettings = currentSettings;
    }
  });
  return { getNow: () => Date.now(), getRegionSettings: () => regionSettings };
}
