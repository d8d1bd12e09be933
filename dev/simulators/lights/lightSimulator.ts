import type {SimulatorHandlers} from '../../network/simulatorHost';

export type LampColor = 'off' | 'white' | 'amber' | 'red' | 'green';

const BLINK_PHASE_MS = 250;

/** Simulators derive their lamp from the clock, so they hold no timers. */
export interface LightSimulator {
  handlers: SimulatorHandlers;
  getLampColor(): LampColor;
  /** Counts the flash sequences that have started. */
  getCallCount(): number;
}

interface Blinker {
  startBlinking(durationMs: number): void;
  stopBlinking(): void;
  /** `null` unless it is blinking. */
  getBlinkColor(): LampColor | null;
  getCallCount(): number;
}

/** The flash sequence of a light that times it by itself. */
export function createBlinker(color: LampColor): Blinker {
  let startTime = 0;
  let endTime = 0;
  let callCount = 0;
  return {
    startBlinking(durationMs) {
      startTime = Date.now();
      endTime = startTime + durationMs;
      callCount++;
    },
    stopBlinking() {
      endTime = 0;
    },
    getBlinkColor() {
      if (Date.now() >= endTime) {
        return null;
      }
      return Math.floor((Date.now() - startTime) / BLINK_PHASE_MS) % 2 === 0 ? color : 'off';
    },
    getCallCount: () => callCount,
  };
}
