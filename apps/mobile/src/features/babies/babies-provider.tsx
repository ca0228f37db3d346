import type { Baby } from '@baby-tracker/domain';
import { createContext, use, useMemo, type ReactNode } from 'react';
import * as v from 'valibot';

import type { LocalValue } from '../../database/local-value';
import { listBabies } from '../../database/record-queries';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { useLocalValue } from '../account/use-local-value';
import { UnitSystemContext } from '../forms/use-formatter';

export const ACTIVE_BABY_ID: LocalValue<string | null> = {
  key: 'activeBabyId',
  schema: v.string(),
  defaultValue: null,
};

interface Babies {
  babies: Baby[];
  activeBaby: Baby;
}

const BabiesContext = createContext<Babies | null>(null);

export function useStoredBabies(): Baby[] | undefined {
  const { store } = useAccount();
  return useLocalQuery(['babies'], () => listBabies(store.reader), { types: ['baby'] });
}

interface BabiesProviderProps {
  babies: Baby[];
  /** Shown instead of `children` when there is no baby. */
  fallback: ReactNode;
  children: ReactNode;
}

export function BabiesProvider({ babies, fallback, children }: BabiesProviderProps): ReactNode {
  const [activeBabyId] = useLocalValue(ACTIVE_BABY_ID);
  const activeBaby = babies.find(({ id }) => id === activeBabyId) ?? babies[0];
  const value = useMemo(() => activeBaby && { babies, activeBaby }, [babies, activeBaby]);
  if (value === undefined) {
    return fallback;
  }
  return (
    <BabiesContext value={value}>
      <UnitSystemContext value={value.activeBaby.payload.units}>{children}</UnitSystemContext>
    </BabiesContext>
  );
}

export function useBabies(): Babies {
  const babies = use(BabiesContext);
  if (babies === null) {
    throw new Error('useBabies requires a BabiesProvider ancestor');
  }
  return babies;
}
