import {ignoreError} from '../../lib/Helpers/appError';
import type {PhoneStore} from '../phone/phoneState';

/** Plays the app's sound file for each `playSound` call. */
export function playCueSounds(store: PhoneStore): void {
  const player = new Audio();
  store.subscribe(({feedbackEvents}, previous) => {
    for (const event of feedbackEvents.slice(previous.feedbackEvents.length)) {
      if (event.type === 'sound') {
        player.src = new URL(`../../assets/sounds/cue_${event.cueName}.wav`, import.meta.url).href;
        // Rejects before the first click on the page, and when the next cue replaces this one.
        player.play().catch(ignoreError);
      }
    }
  });
}
