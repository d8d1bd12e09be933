import {lightFormSchema} from '../../../lib/Services/lights/lightFormSchema';
import {DEFAULT_CALL_PORT} from '../../../types/lights';
import {runUntilSettled} from '../../support/fakeTimers';
import {createUnreachableResult} from '../../support/lightFixtures';
import {startTestApp} from '../../support/testApp';

const RECEIVER = {host: '192.0.2.201', port: DEFAULT_CALL_PORT};

let camera;

const getReceiverState = () => camera.services.callReceiver.store.getState();

async function updatePreferences(changes) {
  await camera.services.preferences.updatePreferences(changes);
  await jest.advanceTimersByTimeAsync(200);
}

beforeEach(async () => {
  jest.useFakeTimers();
  camera = await startTestApp({localAddress: RECEIVER.host});
  camera.simulation.switchers.atem.setPower(false);
  await updatePreferences({isReceivingCalls: true, phoneName: 'Camera 2'});
});

describe('called by another phone', () => {
  let director, lightId;

  const callCamera = () => runUntilSettled(director.services.lightCalls.callLight(lightId));
  const getStatus = () =>
    director.services.lightCalls.store.getState().progressByLightId[lightId]?.status;

  beforeEach(async () => {
    director = await startTestApp({environment: camera.environment});
    await director.services.preferences.updatePreferences({phoneName: 'Regie Süd'});
    await jest.advanceTimersByTimeAsync(0);
    const draft = await director.services.lights.loadDraft({
      announcementId: 'Camera 2._tallycue._udp',
    });
    await director.services.lights.saveLight(draft, lightFormSchema.parse(draft.values));
    lightId = draft.lightId;
  });

  it('shows the caller, who sees the dismissal', async () => {
    expect(await callCamera()).toEqual({status: 'confirmed'});
    expect(getReceiverState().incomingCall.callerNames).toEqual(['Regie Süd']);

    camera.services.callReceiver.dismissCall();
    await jest.advanceTimersByTimeAsync(0);

    expect(getReceiverState().incomingCall).toBeNull();
    expect(getStatus()).toBe('seen');
  });

  it('is reported as not seen after 30 s, and still shows the call', async () => {
    await callCamera();

    await jest.advanceTimersByTimeAsync(29900);
    expect(getStatus()).toBe('confirmed');
    await jest.advanceTimersByTimeAsync(100);
    expect(getStatus()).toBe('notSeen');
    expect(getReceiverState().incomingCall).not.toBeNull();
  });

  it('is found under a new name and address after a restart', async () => {
    await updatePreferences({phoneName: '🎥'.repeat(40)});
    camera.services.lifecycle.stopApp();
    camera = await startTestApp({...camera, localAddress: '192.0.2.202'});
    await jest.advanceTimersByTimeAsync(0);

    expect(await callCamera()).toEqual({status: 'confirmed'});
    const {phoneId} = camera.services.preferences.store.getState();
    expect(director.services.discovery.findAnnouncement(phoneId).instanceName).toBe(
      '🎥'.repeat(15),
    );
  });

  it('neither answers nor announces itself once receiving is off', async () => {
    await updatePreferences({isReceivingCalls: false});

    expect(await callCamera()).toEqual(createUnreachableResult('noAnswer'));
    expect(getReceiverState()).toEqual({status: 'off', incomingCall: null});
    const {phoneId} = camera.services.preferences.store.getState();
    expect(director.services.discovery.findAnnouncement(phoneId)).toBeNull();
  });

  it.each([
    ['a socket error', () => camera.network.failUdpSockets()],
    [
      'a return to the foreground',
      () => [true, false].forEach(isLocked => camera.phone.store.setState({isLocked})),
    ],
  ])('listens on a new socket after %s', async (_description, triggerReopen) => {
    const openSpy = jest.spyOn(camera.adapters.network.transport, 'openUdpSocket');

    triggerReopen();

    expect(await callCamera()).toEqual({status: 'confirmed'});
    expect(openSpy).toHaveBeenCalledWith(expect.objectContaining({localPort: RECEIVER.port}));
  });
});

describe('on the wire', () => {
  async function openSender(host = '192.0.2.90') {
    const replies = [];
    const onDatagram = bytes => replies.push(Buffer.from(bytes).toString());
    const socket = await camera.network.createTransport(host).openUdpSocket({onDatagram});
    async function sendLines(...lines) {
      lines.forEach(line => socket.sendDatagram(Buffer.from(`TALLYCUE/1 ${line}\n`), RECEIVER));
      await jest.advanceTimersByTimeAsync(0);
    }
    return {replies, sendLines};
  }

  async function dismissCall() {
    camera.services.callReceiver.dismissCall();
    await jest.advanceTimersByTimeAsync(200);
  }

  it('answers PING without showing a call, and ignores everything else', async () => {
    const {replies, sendLines} = await openSender();

    await sendLines('PING a', 'ACK b', 'DISMISSED c', 'CALL d', 'CALL e 1 %', 'x'.repeat(60000));

    expect(replies).toEqual(['TALLYCUE/1 ACK a\n']);
    expect(getReceiverState().incomingCall).toBeNull();
  });

  it('acknowledges every copy of a call and shows it once, also after the dismissal', async () => {
    const {replies, sendLines} = await openSender();
    const shownCalls = [];
    camera.services.callReceiver.store.subscribe(state => shownCalls.push(state.incomingCall));

    await sendLines('CALL a 3000', 'CALL a 3000');
    await dismissCall();
    await sendLines('CALL a 3000');

    expect(replies.filter(line => line === 'TALLYCUE/1 ACK a\n')).toHaveLength(3);
    expect(shownCalls).toEqual([{callId: 'a', callerNames: []}, null]);
  });

  it('sends DISMISSED three times to each caller of the last 30 s', async () => {
    const senders = await Promise.all(
      ['192.0.2.91', '192.0.2.92', '192.0.2.93'].map(host => openSender(host)),
    );
    for (const [index, sender] of senders.entries()) {
      await sender.sendLines(`CALL id-${index} 3000`);
      await jest.advanceTimersByTimeAsync(11000);
    }

    await dismissCall();
    await dismissCall();

    expect(senders.map(({replies}) => replies.slice(1))).toEqual([
      [],
      Array(3).fill('TALLYCUE/1 DISMISSED id-1\n'),
      Array(3).fill('TALLYCUE/1 DISMISSED id-2\n'),
    ]);
  });

  it('sends no DISMISSED to a caller whose name is no longer shown', async () => {
    const {replies, sendLines} = await openSender();
    await sendLines(...['a', 'b', 'c', 'd'].map(name => `CALL ${name} 3000 ${name}`));

    await dismissCall();

    expect(replies).toContain('TALLYCUE/1 DISMISSED b\n');
    expect(replies).not.toContain('TALLYCUE/1 DISMISSED a\n');
  });

  it('does not answer in the background while locked tally is off', async () => {
    const {replies, sendLines} = await openSender();
    await updatePreferences({isLockedTallyEnabled: false});
    // Android keeps delivering datagrams to a process that it has not frozen yet.
    camera.phone.store.setState({isLocked: true, isBackgroundTaskRunning: true});

    await sendLines('PING a', 'CALL b 3000');

    expect(replies).toEqual([]);
    expect(getReceiverState().incomingCall).toBeNull();
  });

  it('remembers only the latest 128 calls of a flood', async () => {
    const {replies, sendLines} = await openSender();

    await sendLines(...Array.from({length: 2000}, (_, index) => `CALL id-${index} 3000`));
    expect(getReceiverState().incomingCall.callId).toBe('id-1999');
    await dismissCall();

    expect(new Set(replies.filter(line => line.includes('DISMISSED'))).size).toBe(128);
  });
});

it('announces itself again after a return to the foreground', () => {
  const publishSpy = jest.spyOn(camera.adapters.network.mdns, 'publishService');

  [true, false].forEach(isLocked => camera.phone.store.setState({isLocked}));

  expect(publishSpy).toHaveBeenCalledTimes(1);
});

it('reports a port that is in use, and listens once it is free', async () => {
  await updatePreferences({isReceivingCalls: false});
  const otherSocket = await camera.network
    .createTransport(RECEIVER.host)
    .openUdpSocket({localPort: RECEIVER.port});

  await updatePreferences({isReceivingCalls: true});
  expect(getReceiverState().status).toBe('failed');

  otherSocket.closeSocket();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getReceiverState().status).toBe('listening');
});
