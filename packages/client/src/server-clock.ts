/**
 * Server time on a device whose own clock may be wrong. Each reply bounds the offset, since it was
 * stamped between sending and receiving. Bounds narrow with every reply, and start afresh when one
 * contradicts them, which means that somebody set the device's clock.
 */
export class ServerClock {
  private lowMs = Number.NEGATIVE_INFINITY;
  private highMs = Number.POSITIVE_INFINITY;

  constructor(
    /** The last known offset, to use until the first reply. */
    public offsetMs = 0,
    private readonly deviceNow: () => number = () => Date.now(),
  ) {}

  now(): number {
    return this.deviceNow() + this.offsetMs;
  }

  observe(serverMs: number, sentAtMs: number, receivedAtMs: number): void {
    const low = serverMs - receivedAtMs;
    const high = serverMs - sentAtMs;
    const agrees = low <= this.highMs && high >= this.lowMs;
    this.lowMs = agrees ? Math.max(low, this.lowMs) : low;
    this.highMs = agrees ? Math.min(high, this.highMs) : high;
    this.offsetMs = Math.round((this.lowMs + this.highMs) / 2);
  }
}
