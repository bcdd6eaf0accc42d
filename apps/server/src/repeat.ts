import type { FastifyInstance } from 'fastify';

/** Runs a job while the app is open, never twice at once. A failure is logged, and it goes on. */
export function repeat(
  app: FastifyInstance,
  intervalMs: number,
  job: () => Promise<void> | void,
): void {
  let running: Promise<void> | null = null;
  let timer: NodeJS.Timeout | undefined;
  const runOnce = (): void => {
    running ??= Promise.resolve()
      .then(job)
      // A driver's error also carries the values of the row at fault.
      .catch(({ code, stack }) => app.log.error({ code, stack }))
      .finally(() => (running = null));
  };
  app.addHook('onReady', async () => {
    runOnce();
    timer = setInterval(runOnce, intervalMs).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
