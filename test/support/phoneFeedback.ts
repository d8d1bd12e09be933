import type {PhoneState} from '../../dev/phone/phoneState';
import {PULSES_BY_CUE} from '../../lib/Services/tally/vibrationPatterns';
import type {CueName} from '../../types/adapters/feedback';

export function selectCueEvents({feedbackEvents}: PhoneState) {
  return feedbackEvents.filter(({type}) => type === 'sound' || type === 'vibration');
}

export function selectHapticNames({feedbackEvents}: PhoneState) {
  return feedbackEvents.flatMap(event => (event.type === 'haptic' ? [event.hapticName] : []));
}

/** One vibration and one sound for each cue. */
export function createCueEvents(...cueNames: CueName[]) {
  return cueNames.flatMap(cueName => [
    {type: 'vibration', pulses: PULSES_BY_CUE[cueName]},
    {type: 'sound', cueName},
  ]);
}
