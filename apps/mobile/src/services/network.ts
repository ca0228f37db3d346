import type { ApiErrorBody } from '@baby-tracker/domain';

export interface NetworkStatus {
  /** False only when the phone knows that it has no connection. */
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** The app's server, and the means of reaching it. */
export interface ServerTransport {
  /** An origin without a trailing slash. */
  url: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  openSocket: (url: string) => Socket;
}

/** `message` is fit to show to the user. */
export type ApiFailure =
  | { status: 'unreachable'; message: string }
  | ({ status: 'refused'; statusCode: number } & ApiErrorBody);

export type ApiResult<Data> = { status: 'ok'; data: Data } | ApiFailure;
