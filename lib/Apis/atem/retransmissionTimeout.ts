const INITIAL_TIMEOUT_MS = 60;
const MIN_TIMEOUT_MS = 20;
const MAX_BACKOFF_TIMEOUT_MS = 250;
const CLOCK_GRANULARITY_MS = 10;
/** A longer sample measures a suspension or a clock step, not the network. */
const MAX_SAMPLE_MS = 1000;

export interface RetransmissionTimeout {
  getTimeoutMs(): number;
  /** By Karn's rule, `roundTripMs` must come from a packet that was transmitted once. */
  addSample(roundTripMs: number): void;
  /**
   * Records the ack of a retransmitted packet. One such ack usually means random loss. Only a run of
   * them suggests a longer round trip, and keeps the doubled timeout until the next sample.
   */
  addAmbiguousAck(): void;
  doubleTimeout(): void;
  resetBackoff(): void;
}

/** The estimator of RFC 6298, with limits for a local network. */
export function createRetransmissionTimeout(): RetransmissionTimeout {
  let smoothedMs: number | null = null;
  let variationMs = 0;
  let computedTimeoutMs = INITIAL_TIMEOUT_MS;
  let timeoutMs = computedTimeoutMs;
  let wasLastAckAmbiguous = false;

  return {
    getTimeoutMs: () => timeoutMs,
    addSample(roundTripMs) {
      if (roundTripMs > MAX_SAMPLE_MS) {
        return;
      }
      if (smoothedMs === null) {
        variationMs = roundTripMs / 2;
        smoothedMs = roundTripMs;
      } else {
        variationMs += (Math.abs(smoothedMs - roundTripMs) - variationMs) / 4;
        smoothedMs += (roundTripMs - smoothedMs) / 8;
      }
      const marginMs = Math.max(CLOCK_GRANULARITY_MS, 4 * variationMs);
      computedTimeoutMs = Math.max(MIN_TIMEOUT_MS, Math.ceil(smoothedMs + marginMs));
      timeoutMs = computedTimeoutMs;
      wasLastAckAmbiguous = false;
    },
    addAmbiguousAck() {
      timeoutMs = wasLastAckAmbiguous ? timeoutMs : computedTimeoutMs;
      wasLastAckAmbiguous = true;
    },
    doubleTimeout() {
      timeoutMs = Math.min(2 * timeoutMs, Math.max(MAX_BACKOFF_TIMEOUT_MS, computedTimeoutMs));
    },
    resetBackoff() {
      timeoutMs = computedTimeoutMs;
    },
  };
}
