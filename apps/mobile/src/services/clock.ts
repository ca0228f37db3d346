import type { RegionSettings } from '@baby-tracker/domain';

export interface Clock {
  /** Epoch milliseconds. */
  getNow: () => number;
  /** Returns the same object until the settings change, which happens while the app is inactive. */
  getRegionSettings: () => RegionSettings;
}
