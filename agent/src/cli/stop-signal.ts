const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** The listeners are removed after the first signal, so a second one ends the process at once. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolveStop) => {
    function handleSignal() {
      for (const signal of STOP_SIGNALS) process.off(signal, handleSignal);
      resolveStop();
    }
    for (const signal of STOP_SIGNALS) process.on(signal, handleSignal);
  });
}
