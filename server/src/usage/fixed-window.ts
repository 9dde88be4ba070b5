export interface FixedWindow {
  endMs: number;
  remainingSeconds: number;
}

/** Windows are aligned to the Unix epoch, so that replicas agree on them without coordination. */
export function getFixedWindow(nowMs: number, durationMs: number): FixedWindow {
  const endMs = (Math.floor(nowMs / durationMs) + 1) * durationMs;
  return { endMs, remainingSeconds: Math.ceil((endMs - nowMs) / 1000) };
}

/** Returns YYYY-MM-DD. */
export function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}
