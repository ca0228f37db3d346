import type { Services } from '@baby-tracker/mobile/src/services/services';
import type { SqliteConnection } from '@baby-tracker/mobile/src/services/sqlite';
import type { StoreApi } from 'zustand/vanilla';

export interface PhoneConditions {
  isAirplaneMode: boolean;
  /** "full" fails every write, and "unreadable" fails every statement. */
  diskFault: 'full' | 'unreadable' | null;
  clockOffsetMs: number;
  /** While set, the clock stands at this time plus `clockOffsetMs`. */
  frozenTime: number | null;
}

export const NORMAL_CONDITIONS: PhoneConditions = {
  isAirplaneMode: false,
  diskFault: null,
  clockOffsetMs: 0,
  frozenTime: null,
};

export function getSimulatedTime(
  { frozenTime, clockOffsetMs }: PhoneConditions,
  systemTime: number,
): number {
  return (frozenTime ?? systemTime) + clockOffsetMs;
}

type PhoneServices = Pick<Services, 'clock' | 'networkStatus' | 'sqlite'>;

/** Wraps `services` so that they follow `conditions`. */
export function simulatePhone(
  { clock, networkStatus, sqlite }: PhoneServices,
  conditions: StoreApi<PhoneConditions>,
): PhoneServices {
  function addDiskFaults(connection: SqliteConnection): SqliteConnection {
    return {
      ...connection,
      runStatement: (sql, parameters) =>
        conditions.getState().diskFault === 'unreadable'
          ? Promise.reject(new Error('disk I/O error'))
          : connection.runStatement(sql, parameters),
      runScript: (sql) =>
        conditions.getState().diskFault === 'full' && sql === 'COMMIT'
          ? Promise.reject(new Error('database or disk is full'))
          : connection.runScript(sql),
    };
  }

  return {
    clock: {
      ...clock,
      getNow: () => getSimulatedTime(conditions.getState(), clock.getNow()),
    },
    networkStatus: {
      isOnline: () => networkStatus.isOnline() && !conditions.getState().isAirplaneMode,
      subscribe(listener) {
        const unsubscribeFromNetwork = networkStatus.subscribe(listener);
        const unsubscribeFromConditions = conditions.subscribe((current, previous) => {
          if (current.isAirplaneMode !== previous.isAirplaneMode) {
            listener();
          }
        });
        return () => {
          unsubscribeFromNetwork();
          unsubscribeFromConditions();
        };
      },
    },
    sqlite: {
      ...sqlite,
      openDatabase: async (fileName) => addDiskFaults(await sqlite.openDatabase(fileName)),
    },
  };
}
