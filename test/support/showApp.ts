import {createShowSetup} from './sampleRecords';
import {startTestApp} from './testApp';

/** A running app, connected to the simulated ATEM, with one active destination. */
export async function startShowApp(options = {}) {
  const app = await startTestApp(options);
  const {records, preferences} = createShowSetup(app.simulation);
  await app.services.records.updateRecords(records);
  await app.services.preferences.updatePreferences(preferences);
  await jest.advanceTimersByTimeAsync(100);
  return {...app, ...app.services, ...app.simulation.switchers};
}
