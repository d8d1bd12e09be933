import fc from 'fast-check';
import {parsePageMessage} from '../../../lib/Services/capture/pageMessage';
import {installFakeTimers} from '../../support/fakeTimers';
import {SERVER_URL, STREAM_KEY} from '../../support/sampleRecords';
import {startTestApp} from '../../support/testApp';

const PAGE_URL = 'https://live.example.test/producer';
const VALUES = {serverUrl: SERVER_URL, streamKey: STREAM_KEY};
const MESSAGE = JSON.stringify(VALUES);

installFakeTimers();

async function startCapture() {
  const {services, adapters} = await startTestApp();
  const {destinations, keyCapture} = services;
  await destinations.saveDestination({
    label: 'Live',
    kind: 'perSession',
    captureUrl: PAGE_URL,
    serverUrl: '',
    streamKey: null,
  });
  keyCapture.startCapture(destinations.getActiveDestination());
  return {...services, ...adapters.storage, getPage: () => keyCapture.store.getState().page};
}

it('stores nothing before Use, then keeps the page loaded', async () => {
  const {keyCapture, destinations, keychain, getPage} = await startCapture();

  keyCapture.handleMessage(MESSAGE, 'https://live.example.test');
  expect(getPage().progress).toEqual({
    status: 'found',
    maskedServerUrl: 'rtmp://example.test/••••',
    maskedKey: '••••1a2b',
  });
  expect(await keychain.listSecretRefs()).toEqual([]);

  await keyCapture.saveFoundValues();
  keyCapture.handleMessage(MESSAGE, PAGE_URL);
  expect(await destinations.readStreamSettings(destinations.getActiveDestination())).toMatchObject(
    VALUES,
  );
  expect(getPage()).toMatchObject({isVisible: false, progress: {status: 'saved'}});
});

it('does not offer cancelled values again, but offers new ones', async () => {
  const {keyCapture, getPage} = await startCapture();
  keyCapture.handleMessage(MESSAGE, PAGE_URL);
  keyCapture.resumeSearch();

  keyCapture.handleMessage(MESSAGE, PAGE_URL);
  expect(getPage().progress.status).toBe('searching');

  keyCapture.handleMessage(JSON.stringify({...VALUES, streamKey: 'other-9z9z'}), PAGE_URL);
  expect(getPage().progress.maskedKey).toBe('••••9z9z');
});

it('withdraws the offer while its values are absent from the page', async () => {
  const {keyCapture, keychain, getPage} = await startCapture();
  keyCapture.handleMessage(MESSAGE, PAGE_URL);

  keyCapture.handleMessage('null', PAGE_URL);
  await keyCapture.saveFoundValues();
  expect(await keychain.listSecretRefs()).toEqual([]);

  keyCapture.handleMessage(MESSAGE, PAGE_URL);
  expect(getPage().progress.status).toBe('found');
});

it('times out after 120 s on one page, and still takes values afterwards', async () => {
  const {keyCapture, getPage} = await startCapture();
  await jest.advanceTimersByTimeAsync(100000);
  keyCapture.handlePageLoad(`${PAGE_URL}/next`);

  await jest.advanceTimersByTimeAsync(119000);
  expect(getPage().progress.status).toBe('searching');
  await jest.advanceTimersByTimeAsync(1000);
  expect(getPage()).toMatchObject({isVisible: true, progress: {status: 'timedOut'}});

  keyCapture.handleMessage(MESSAGE, PAGE_URL);
  expect(getPage().progress.status).toBe('found');
});

it('closes the page of a deleted destination', async () => {
  const {destinations, getPage} = await startCapture();

  await destinations.deleteDestination(destinations.getActiveDestination().id);

  expect(getPage()).toBeNull();
});

it.each([
  ['another origin', MESSAGE, 'https://ads.example.test/live.example.test'],
  ['a host in the user part', MESSAGE, 'https://live.example.test@ads.example.test/'],
  ['http', MESSAGE, 'http://live.example.test/'],
  ['more than 8 KB', JSON.stringify({...VALUES, padding: 'ü'.repeat(4100)}), PAGE_URL],
  ['a line break in the key', JSON.stringify({...VALUES, streamKey: 'a\nAction: Start'}), PAGE_URL],
  ['a server that is not RTMP', JSON.stringify({...VALUES, serverUrl: PAGE_URL}), PAGE_URL],
])('drops a message with %s', (_name, data, senderUrl) => {
  expect(parsePageMessage(data, senderUrl, 'live.example.test')).toBeNull();
});

it('drops arbitrary messages without throwing', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), data => {
      expect(parsePageMessage(data, PAGE_URL, 'live.example.test')).toBeNull();
    }),
    {seed: 5},
  );
});
