import pg from 'pg';

const RECONNECT_DELAY_MS = 500;
/** Without a timeout, one unanswered attempt would end the reconnecting. */
const CONNECTION_TIMEOUT_MS = 10_000;
/** The connection is idle, so only TCP keepalive finds it dead. The system's default is two hours. */
const KEEPALIVE_DELAY_MS = 10_000;

interface ListenerOptions {
  databaseUrl: string;
  channel: string;
  onNotification: (payload: string) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
  onError: (error: unknown) => void;
}

/** Listens on a PostgreSQL channel, reconnecting as needed. Returns the function that stops it. */
export async function startNotificationListener(
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let client: pg.Client;

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    });
    client.on('error', options.onError);
    client.on('notification', ({ payload }) => options.onNotification(payload ?? ''));
    await client.connect();
    await client.query(`LISTEN ${client.escapeIdentifier(options.channel)}`);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (isStopped) {
      return;
    }
    reconnectTimer = setTimeout(() => {
      connectClient().then(options.onReconnect, (error: unknown) => {
        options.onError(error);
        void client.end();
        scheduleReconnect();
      });
    }, RECONNECT_DELAY_MS);
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
