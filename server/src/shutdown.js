const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT'];

/**
 * Calls `close` on the first signal, after which the process ends by itself. Later signals are
 * ignored, because npm forwards one that the terminal has already delivered.
 */
export function closeOnShutdownSignal(close) {
  let closing;
  for (const signal of SHUTDOWN_SIGNALS) {
    process.on(signal, () => {
      closing ??= close();
    });
  }
}
