export type PumpAvailability = 'ready' | 'bluetooth_off' | 'permission_denied' | 'unsupported';

export interface DiscoveredPump {
  deviceId: string;
  name: string;
}

export interface PumpScanListener {
  /** Can be called more than once for one pump. */
  onPumpFound: (pump: DiscoveredPump) => void;
  onScanFailed: () => void;
}

export interface PumpLinkListener {
  /** Called once, before any `onBytes`. */
  onConnected: () => void;
  /** Called with the value of each notification. */
  onBytes: (bytes: Uint8Array) => void;
  /** The last call: the attempt failed, or the link dropped. */
  onDisconnected: () => void;
}

/**
 * Carries a pump's bytes. It does not touch Bluetooth before its first call. A method with a
 * listener returns a cancel function. The listener is never called synchronously or once cancelled.
 */
export interface PumpTransport {
  /** Shows Android's permission prompt if it is due. iOS prompts on the first use of Bluetooth. */
  requestPermission: () => Promise<void>;
  /**
   * Reports the availability once it is known, and after each change of the Bluetooth state.
   * Android reports no permission change: watch again after `requestPermission` and on resume.
   */
  watchAvailability: (listener: (availability: PumpAvailability) => void) => () => void;
  /** Scans for compatible pumps until cancelled. Needs "ready", and runs one scan at a time. */
  startScan: (listener: PumpScanListener) => () => void;
  /** Connects once and subscribes. The attempt can stay pending while the pump is out of range. */
  openLink: (deviceId: string, listener: PumpLinkListener) => () => void;
}
