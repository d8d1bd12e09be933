import {DATABASE_FILE_NAME} from '../../../dev/phone/nodeStorage';
import {getDropIndex} from '../../../lib/Helpers/dropIndex';
import {sortDestinations} from '../../../lib/Services/stream/destinations';
import {createDestinationSchema} from '../../../lib/Services/stream/destinationSchema';
import {installFakeTimers, runForDuration} from '../../support/fakeTimers';
import {SERVER_URL, STREAM_KEY} from '../../support/sampleRecords';
import {startShowApp} from '../../support/showApp';

installFakeTimers();

const STORED = {serverUrl: SERVER_URL, keyRef: 'reference'};
const PER_SESSION = {kind: 'perSession', captureUrl: 'https://live.example.test/'};

function parseFields(changes, stored = null) {
  const fields = {
    label: 'Own',
    kind: 'fixed',
    captureUrl: '',
    serverUrl: SERVER_URL,
    streamKey: STREAM_KEY,
    ...changes,
  };
  return createDestinationSchema(fields, stored).safeParse(fields);
}

it.each([
  [{label: ' '}, null, 'nameRequired'],
  [{streamKey: 'ab\ncd'}, null, 'streamKeyCharacters'],
  [{streamKey: ''}, null, 'streamKeyRequired'],
  [{streamKey: '', serverUrl: 'rtmp://example.test/app/secret-1a2b'}, STORED, 'streamKeyRequired'],
  [{serverUrl: 'rtmp://user:secret@example.test/live'}, null, 'serverUrlCredentials'],
  [{...PER_SESSION, streamKey: ''}, null, 'streamKeyRequired'],
  [{...PER_SESSION, captureUrl: 'http://live.example.test/'}, null, 'captureUrlInvalid'],
  [{...PER_SESSION, captureUrl: 'data:text/html,a.b'}, null, 'captureUrlInvalid'],
  [{...PER_SESSION, captureUrl: ''}, null, 'captureUrlInvalid'],
  [{...PER_SESSION, captureUrl: 'https://a:b@live.example.test/'}, null, 'captureUrlCredentials'],
])('rejects %j', (changes, stored, code) => {
  expect(parseFields(changes, stored).error.issues.map(issue => issue.message)).toEqual([code]);
});

it('accepts a per-session destination with only a page address', () => {
  const fields = {
    ...PER_SESSION,
    captureUrl: ' Live.example.test/go ',
    serverUrl: '',
    streamKey: '',
  };

  expect(parseFields(fields).data).toMatchObject({
    captureUrl: 'https://live.example.test/go',
    streamKey: null,
  });
});

it.each([' ', '\u00a0', '\u200b'])(
  'gives the device clean values for input padded with %j',
  async margin => {
    const app = await startShowApp();
    const {data} = parseFields({
      serverUrl: `${margin}RTMP://example.test/live${margin}`,
      streamKey: `${margin}${STREAM_KEY}\n${margin}`,
    });
    await app.destinations.saveDestination(data, 'destination');

    await runForDuration(app.streamControl.startStream());

    expect(app.getEncoderOutputs()).toEqual([{serverUrl: SERVER_URL, streamKey: STREAM_KEY}]);
  },
);

it('keeps the key when an edit leaves its field empty', async () => {
  const {destinations} = await startShowApp();

  await destinations.saveDestination(
    parseFields({label: 'New', streamKey: ''}, STORED).data,
    'destination',
  );

  expect(await destinations.readStreamSettings(destinations.getActiveDestination())).toEqual({
    serviceName: 'New',
    serverUrl: SERVER_URL,
    streamKey: STREAM_KEY,
  });
});

it('keeps a key out of the database when the URL also ends with it', async () => {
  const {destinations, files} = await startShowApp();

  await destinations.saveDestination(
    parseFields({serverUrl: `${SERVER_URL}/${STREAM_KEY}`}).data,
    'destination',
  );

  expect(destinations.getActiveDestination().serverUrl).toBe(SERVER_URL);
  expect(Buffer.from(files.get(DATABASE_FILE_NAME)).includes(STREAM_KEY)).toBe(false);
});

it('appends new destinations, keeps the active one, and reorders', async () => {
  const {destinations, records} = await startShowApp();
  await destinations.saveDestination(parseFields({}).data, 'second');
  await destinations.saveDestination(parseFields({}).data, 'third');

  await destinations.moveDestination('third', 0);

  expect(sortDestinations(records.store.getState().destinations).map(({id}) => id)).toEqual([
    'third',
    'destination',
    'second',
  ]);
  expect(destinations.getActiveDestination().id).toBe('destination');
});

it.each([
  [0, 1],
  [40, 1],
  [60, 2],
  [900, 3],
  [-40, 0],
  [-900, 0],
])('drops row 1, dragged by %d, at index %d', (offsetY, index) => {
  expect(getDropIndex([60, 60, 100, 60], 1, offsetY)).toBe(index);
});
