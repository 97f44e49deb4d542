/** A browser cannot turn the screen. It may refuse the wake lock, has none on plain HTTP, and drops it when hidden. */
export function holdScreen(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const acquire = (): void => {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  };
  acquire();
  document.addEventListener('visibilitychange', acquire);
  return () => {
    document.removeEventListener('visibilitychange', acquire);
    void lock?.then((held) => held?.release());
  };
}
