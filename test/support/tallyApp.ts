import {PHONE_ADDRESS} from '../../dev/network/memoryNetwork';
import {DEFAULT_CALL_PORT} from '../../types/lights';
import {advanceTime} from './fakeTimers';
import {selectCueEvents} from './phoneFeedback';
import {createTestApp} from './testApp';

/** A connected app that shows input 2, "Close-up", which the simulator has on preview. */
export async function startTallyApp({preferences = {}, prepareApp = _app => {}, ...options} = {}) {
  const app = await createTestApp(options);
  const {services, phone, network, simulation} = app;
  prepareApp(app);
  await services.lifecycle.startApp();
  await services.preferences.updatePreferences({tallyInputId: 2, ...preferences});
  await services.lifecycle.completeOnboarding();
  await advanceTime(5000);

  const callerSocket = await network
    .createTransport('192.0.2.201')
    .openUdpSocket({onDatagram() {}, onError() {}});
  return {
    ...app,
    atem: simulation.switchers.atem,
    getTallyState: () => services.tallyStatus.getState().tallyState,
    getCueEvents: () => selectCueEvents(phone.store.getState()),
    getNotification: id => phone.store.getState().notifications.find(entry => entry.id === id),
    /** Also lets the lock screen's throttle interval pass. */
    setConditions(conditions) {
      phone.store.setState(conditions);
      return advanceTime(600);
    },
    sendCall(callId, callerName = 'Director') {
      const bytes = Buffer.from(`TALLYCUE/1 CALL ${callId} 3000 ${callerName}\n`);
      callerSocket.sendDatagram(bytes, {host: PHONE_ADDRESS, port: DEFAULT_CALL_PORT});
      return advanceTime(0);
    },
  };
}
