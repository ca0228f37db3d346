import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PumpAvailability } from '../../services/pump-transport';
import { useServices } from '../../services/services';

/** Asks for the Bluetooth permission on mount. Returns null until the availability is known. */
export function usePumpAvailability(): PumpAvailability | null {
  const { pumpTransport } = useServices();
  const [isPermissionSettled, setIsPermissionSettled] = useState(false);
  const [availability, setAvailability] = useState<PumpAvailability | null>(null);

  useEffect(() => {
    void pumpTransport
      .requestPermission()
      // A failed request leaves the permission missing, which the availability reports.
      .catch(() => undefined)
      .then(() => setIsPermissionSettled(true));
  }, [pumpTransport]);

  useEffect(() => {
    if (!isPermissionSettled) {
      return undefined;
    }
    let stopWatching = pumpTransport.watchAvailability(setAvailability);
    // Android does not report a permission that was granted in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        stopWatching();
        stopWatching = pumpTransport.watchAvailability(setAvailability);
      }
    });
    return () => {
      subscription.remove();
      stopWatching();
    };
  }, [isPermissionSettled, pumpTransport]);

  return availability;
}
