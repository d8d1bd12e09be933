import {ignoreError} from '../../lib/Helpers/appError';
import {CUE_NAMES, type CueName} from '../../types/adapters/feedback';
import type {PhoneStore} from '../phone/phoneState';

function loadPlayer(cueName: CueName): HTMLAudioElement {
  return new Audio(new URL(`../../assets/sounds/cue_${cueName}.wav`, import.meta.url).href);
}

/** Plays the app's sound file for each `playSound` call. */
export function playCueSounds(store: PhoneStore): void {
  const playerByCue = Object.fromEntries(CUE_NAMES.map(name => [name, loadPlayer(name)]));
  let currentPlayer: HTMLAudioElement | undefined;
  store.subscribe(({feedbackEvents}, previous) => {
    for (const event of feedbackEvents.slice(previous.feedbackEvents.length)) {
      if (event.type === 'sound') {
        currentPlayer?.pause();
        currentPlayer = playerByCue[event.cueName];
        currentPlayer.currentTime = 0;
        // Rejects before the first click on the page, and when the next cue interrupts this one.
        currentPlayer.play().catch(ignoreError);
      }
    }
  });
}
