/** Adds `reason` and `throwIfAborted`, which React Native's `AbortController` predates. */
export function addAbortReason(
  controllerPrototype: AbortController,
  signalPrototype: AbortSignal,
): void {
  const { abort } = controllerPrototype;

  controllerPrototype.abort = function (reason: unknown) {
    if (this.signal.aborted) return;
    Object.defineProperty(this.signal, 'reason', {
      value: reason ?? new DOMException('The operation was aborted', 'AbortError'),
      configurable: true,
    });
    abort.call(this);
  };

  signalPrototype.throwIfAborted = function () {
    if (this.aborted) throw this.reason;
  };
}
