import type { FastifyInstance } from 'fastify';

interface RepeatingTask {
  name: string;
  intervalMs: number;
  runTask: () => Promise<void>;
}

/** Runs a task from the server's start until it closes. Runs never overlap, and failures are logged. */
export function registerRepeatingTask(
  app: FastifyInstance,
  { name, intervalMs, runTask }: RepeatingTask,
): void {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | null = null;

  function startRun(): void {
    currentRun ??= runTask()
      .catch((error: unknown) => app.log.error({ err: error, task: name }, 'repeating task failed'))
      .finally(() => {
        currentRun = null;
      });
  }

  app.addHook('onReady', (done) => {
    timer = setInterval(startRun, intervalMs);
    startRun();
    done();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
