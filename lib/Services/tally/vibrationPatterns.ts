import type {CueName, VibrationPulse} from '../../../types/adapters/feedback';

function createPulses(durationMs: number, pausesMs: number[]): VibrationPulse[] {
  return [0, ...pausesMs].map(delayMs => ({delayMs, durationMs}));
}

/** Each cue has its own pulse count and rhythm, because iOS ignores `durationMs`. */
export const PULSES_BY_CUE: Record<CueName, readonly VibrationPulse[]> = {
  preview: createPulses(250, []),
  program: createPulses(400, [120]),
  off: createPulses(70, [100, 100]),
  call: createPulses(200, [100, 600, 100]),
  lost: createPulses(300, [350, 350, 350, 350]),
};
