import {
  createFormatter,
  type Formatter,
  type RegionSettings,
  type UnitSystem,
} from '@baby-tracker/domain';
import { createContext, use } from 'react';

import { useRegionSettings } from '../../services/use-clock';

/** The active baby's units, or null where there is no baby. */
export const UnitSystemContext = createContext<UnitSystem | null>(null);

// Constructing a formatter is slow on Hermes, so all components share them.
const formattersByRegion = new WeakMap<RegionSettings, Partial<Record<UnitSystem, Formatter>>>();

function getFormatter(region: RegionSettings, units: UnitSystem): Formatter {
  const formatters = formattersByRegion.get(region) ?? {};
  formattersByRegion.set(region, formatters);
  formatters[units] ??= createFormatter(region, units);
  return formatters[units];
}

export function useFormatter(): Formatter {
  const region = useRegionSettings();
  const deviceUnits = region.usesImperialUnits ? 'imperial' : 'metric';
  return getFormatter(region, use(UnitSystemContext) ?? deviceUnits);
}
