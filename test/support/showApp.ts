import {createShowSetup} from './sampleRecords';
import {startTestApp} from './testApp';

/** A running app, connected to the simulated ATEM, with one active destination. */
export async function startShowApp() {
  const app = await startTestApp();
  const {records, preferences} = createShowSetup(app.simulation);
  await app.services.records.updateRecords(records);
  await app.services.preferences.updatePreferences(preferences);
  await jest.advanceTimersByTimeAsync(100);
  return {...app, ...app.services, ...app.simulation.switchers};
}

/** Advances the fake timers and returns the error code of `promise`, or `resolved` or `pending`. */
export async function getOutcome(promise, durationMs = 3000) {
  let outcome = 'pending';
  promise.then(
    () => (outcome = 'resolved'),
    error => (outcome = error.code ?? error),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}
