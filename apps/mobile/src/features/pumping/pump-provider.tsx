import type { PumpState } from '@baby-tracker/domain';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { createPumpController, type PumpController } from './pump-controller';
import { useServices } from '../../services/services';
import { useAccount } from '../account/use-account';

const PumpControllerContext = createContext<PumpController | null>(null);

/** Runs the pump controller for as long as a parent is signed in, whichever screen is open. */
export function PumpProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { store, profile } = useAccount();
  const controller = useMemo(() => createPumpController(store, services), [store, services]);

  useEffect(() => {
    if (profile.role !== 'parent') {
      return undefined;
    }
    const stopController = controller.startController();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        controller.resumeController();
      }
    });
    return () => {
      subscription.remove();
      stopController();
    };
  }, [controller, profile.role]);

  return <PumpControllerContext value={controller}>{children}</PumpControllerContext>;
}

export function usePumpController(): PumpController {
  const controller = use(PumpControllerContext);
  if (controller === null) {
    throw new Error('usePumpController requires a PumpProvider ancestor');
  }
  return controller;
}

export function usePumpState<Value>(selectValue: (state: PumpState) => Value): Value {
  return useStore(usePumpController().status, ({ pumpState }) => selectValue(pumpState));
}
