const TOLERANCE_MS = 1000;

/** The camera's real-time clock, which can be wrong until the relay corrects it. */
export class CameraClock {
  /** False until the relay has confirmed or corrected the time, and again after `setTime`. */
  isSynchronized = false;
  private offsetMs = 0;

  getTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
    this.isSynchronized = false;
  }

  /**
   * Adopts `relayTime`, read during a request that took `roundTripMs`, unless
   * the latency explains the difference. Returns the correction in milliseconds.
   */
  synchronize(relayTime: Date, roundTripMs: number): number {
    this.isSynchronized = true;
    const correctionMs = relayTime.getTime() - this.getTime().getTime();
    if (Math.abs(correctionMs) <= roundTripMs + TOLERANCE_MS) return 0;
    this.offsetMs += correctionMs;
    return correctionMs;
  }
}
