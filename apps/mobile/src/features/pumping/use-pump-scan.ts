import { SECOND_MS } from '@baby-tracker/domain';
import { useEffect, useState } from 'react';

import type { DiscoveredPump } from '../../services/pump-transport';
import { useServices } from '../../services/services';

const SCAN_TIMEOUT_MS = 12 * SECOND_MS;

export type ScanStatus = 'scanning' | 'finished' | 'failed';

interface PumpScan {
  status: ScanStatus;
  /** Each pump once, in the order of discovery. */
  pumps: DiscoveredPump[];
  restartScan: () => void;
}

/** Scans from mount until the timeout. The availability must be "ready". */
export function usePumpScan(): PumpScan {
  const { pumpTransport } = useServices();
  const [status, setStatus] = useState<ScanStatus>('scanning');
  const [pumpsById, setPumpsById] = useState(new Map<string, DiscoveredPump>());

  useEffect(() => {
    if (status !== 'scanning') {
      return undefined;
    }
    const stopScan = pumpTransport.startScan({
      onPumpFound: (pump) => setPumpsById((previous) => new Map(previous).set(pump.deviceId, pump)),
      onScanFailed: () => setStatus('failed'),
    });
    const timeout = setTimeout(() => setStatus('finished'), SCAN_TIMEOUT_MS);
    return () => {
      clearTimeout(timeout);
      stopScan();
    };
  }, [pumpTransport, status]);

  function restartScan(): void {
    setPumpsById(new Map());
    setStatus('scanning');
  }

  return { status, pumps: [...pumpsById.values()], restartScan };
}
