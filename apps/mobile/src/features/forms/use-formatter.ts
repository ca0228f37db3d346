import {
  createFormatter,
  type Formatter,
  type RegionSettings,
  type UnitSystem,
} from '@baby-tracker/domain';
import { createContext, use } from 'react';

import { useRegionSettings } from '../../services/use-clock';

/** The active baby's units. */
export const UnitSystemContext = createContext<UnitSystem>('metric');

// Constructing a formatter is slow on Hermes, so all components share them.
const formattersByRegion = new WeakMap<RegionSettings, Partial<Record<UnitSystem, Formatter>>>();

function getFormatter(region: RegionSettings, units: UnitSystem): Formatter {
  const formatters = formattersByRegion.get(region) ?? {};
  formattersByRegion.set(region, formatters);
  formatters[units] ??= createFormatter(region, units);
  return formatters[units];
}

export function useFormatter(): Formatter {
  return getFormatter(useRegionSettings(), use(UnitSystemContext));
}
