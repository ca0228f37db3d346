export const PUMP_FRAME_EVENTS = ['on', 'tick', 'off'] as const;

export interface PumpFrame {
  event: (typeof PUMP_FRAME_EVENTS)[number];
  /** The pump's session counter, which can reset. */
  sessionNo: number;
  /** Whole epoch seconds on the pump's clock, which can be wrong. */
  ts: number;
}

export interface PumpFrameDecoder {
  /** Decodes one notification. Returns null if `bytes` is malformed, and never throws. */
  decodeFrame: (bytes: Uint8Array) => PumpFrame | null;
}
