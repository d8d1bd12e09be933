import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {buildDeviceStatus, createAtemState} from '../../../lib/Apis/atem/atemState';
import {
  encodeCommand,
  encodeStreamSettings,
  RECORDING_DURATION_REQUEST,
  STREAM_DURATION_REQUEST,
} from '../../../lib/Apis/atem/commandEncoder';
import {applyPayload} from '../../../lib/Apis/atem/stateDecoder';
import {EMPTY_SNAPSHOT} from '../../../lib/Helpers/switcherSnapshot';

const DIRECTORY = process.env.ATEM_CAPTURES_DIR;
const STYLES = ['mix', 'dip', 'wipe', 'dve'];
const ENCODER_STATES = {1: 'idle', 2: 'connecting', 4: 'streaming', 32: 'stopping'};
const RECORDER_STATES = {0: 'idle', 1: 'recording', 128: 'stopping'};
const DISK_STATES = {
  0: 'missing',
  2: 'ready',
  4: 'full',
  8: 'error',
  16: 'unformatted',
  32: 'droppingFrames',
  32768: 'error',
};

const describeWithCaptures = DIRECTORY ? describe : describe.skip;
const readText = fileName => readFileSync(join(DIRECTORY, fileName), 'utf8');
const getSeconds = (hours, minutes, seconds) => hours * 3600 + minutes * 60 + seconds;

function readVectors(name) {
  const vectors = JSON.parse(readText('command-vectors.json')).filter(entry => entry.name === name);
  expect(vectors.length).toBeGreaterThan(0);
  return vectors.map(vector => ({...vector, bytes: Buffer.from(vector.bytes, 'hex')}));
}

function getExpectedStatus({
  productName,
  inputs,
  mixEffects: [me],
  tallyBySource,
  topology,
  streaming,
  recording,
}) {
  const getTally = ({program, preview}) => (program ? 'program' : preview ? 'preview' : 'off');
  const getDuration = ({duration}) =>
    getSeconds(duration.hours, duration.minutes, duration.seconds);
  return {
    productName,
    inputs: inputs
      .filter(input => input.meAvailability & 1)
      .map(({id, longName, shortName}) => ({id, longName, shortName})),
    programInputId: me.program,
    previewInputId: me.preview,
    tallyByInput: Object.fromEntries(
      Object.entries(tallyBySource).map(([id, tally]) => [id, getTally(tally)]),
    ),
    transition: {
      style: STYLES[me.transition.nextStyle] ?? null,
      frameCountByStyle: {...me.rates, dve: topology.dves > 0 ? me.rates.dve : undefined},
      isRunning: me.transition.inTransition,
    },
    keyers: me.upstreamKeyersOnAir.map(isOnAir => ({isOnAir})),
    stream: streaming && {
      state: ENCODER_STATES[streaming.status.state],
      maskedKey: streaming.service.key ? `••••${streaming.service.key.slice(-4)}` : null,
      settingsRevision: 0,
      durationSeconds: getDuration(streaming),
      bitsPerSecond: streaming.stats.encodingBitrate,
      cachePercent: streaming.stats.cacheUsed,
    },
    recording: recording && {
      state: RECORDER_STATES[recording.status.state],
      diskState: DISK_STATES[recording.status.error],
      durationSeconds: getDuration(recording),
      remainingSeconds:
        recording.status.error === 0 ? null : recording.disks[0].recordingTimeAvailable,
    },
  };
}

describeWithCaptures('state dumps of real switchers', () => {
  const fileNames = DIRECTORY
    ? readdirSync(DIRECTORY).filter(name => name.endsWith('.data'))
    : [''];

  it.each(fileNames)('decodes %s', fileName => {
    const expected = JSON.parse(readText(fileName.replace(/data$/, 'expected.json')));
    const state = createAtemState();

    for (const line of readText(fileName).trim().split('\n')) {
      expect(state.isComplete).toBe(false);
      applyPayload(state, Buffer.from(line, 'hex'));
    }

    expect(state.isComplete).toBe(true);
    expect(buildDeviceStatus(state, EMPTY_SNAPSHOT)).toEqual({
      ...getExpectedStatus(expected),
      hardwareId: /-v8\./.test(fileName) ? null : expect.stringMatching(/^[0-9a-f]{32}$/),
    });
    const service = expected.streaming?.service;
    expect(state.streamTarget).toEqual(
      service ? {serverUrl: service.url, streamKey: service.key} : null,
    );
  });
});

describeWithCaptures('vectors of commands from the switcher', () => {
  const getRateFields = style => fields => ({frameCountByStyle: {[style]: fields.Rate}});

  it.each(
    Object.entries({
      _ver: fields => ({protocolVersion: fields.ProtocolVersion}),
      _pin: fields => ({productName: fields.Name || null}),
      _top: fields => ({dveCount: fields.DVE}),
      _MeC: fields => ({keyerCount: fields.KeyCount}),
      InPr: ({Id, LongName, ShortName, MeAvailability}) => ({
        inputs: MeAvailability & 1 ? [{id: Id, longName: LongName, shortName: ShortName}] : [],
      }),
      PrgI: fields => ({programInputId: fields.Source}),
      PrvI: fields => ({previewInputId: fields.Source}),
      TrSS: fields => ({nextStyle: STYLES[fields.NextStyle] ?? null}),
      TrPs: fields => ({isInTransition: fields.InTransition}),
      TMxP: getRateFields('mix'),
      TDpP: getRateFields('dip'),
      TWpP: getRateFields('wipe'),
      TDvP: getRateFields('dve'),
      KeOn: fields => ({isOnAirByKeyer: {[fields.KeyerIndex]: fields.OnAir}}),
      SRSU: fields => ({streamTarget: {serverUrl: fields.Url, streamKey: fields.Key}}),
      StRS: fields => ({encoderState: ENCODER_STATES[fields.Status]}),
      SRSS: fields => ({bitsPerSecond: fields.EncodingBitrate, cachePercent: fields.CacheUsed}),
      SRST: fields => ({streamSeconds: getSeconds(fields.Hour, fields.Minute, fields.Second)}),
      RTMR: fields => ({recordingSeconds: getSeconds(fields.Hour, fields.Minute, fields.Second)}),
      RTMS: fields => ({
        recorderState: RECORDER_STATES[fields.Status],
        diskState: DISK_STATES[fields.Error],
        totalRemainingSeconds: fields.TotalRecordingTimeAvailable,
      }),
      RTMD: ({IsDelete, DiskId, RecordingTimeAvailable}) => ({
        remainingSecondsByDisk: new Map(IsDelete ? [] : [[DiskId, RecordingTimeAvailable]]),
      }),
    }),
  )('decodes %s', (name, getExpectedFields) => {
    for (const {bytes, command, firstVersion} of readVectors(name)) {
      const createState = () => ({...createAtemState(), protocolVersion: firstVersion});
      const state = createState();
      if (command.Index || command.MixEffectIndex) {
        applyPayload(state, bytes);
        expect(state).toEqual(createState());
        bytes[8] = 0;
      }

      applyPayload(state, bytes);

      expect(state).toMatchObject(getExpectedFields(command));
    }
  });
});

describeWithCaptures('vectors of commands to the switcher', () => {
  const encodeRate = style => fields =>
    encodeCommand({type: 'setTransitionRate', style, frameCount: fields.Rate});

  // The vectors fill every field. The app sends `prefix` (mask and M/E 1), then the vector's body up
  // to `endOffset`, then zeros.
  it.each([
    ['DCut', [0], 4, () => encodeCommand({type: 'cut'})],
    ['DAut', [0], 4, () => encodeCommand({type: 'auto'})],
    ['CPgI', [0], 4, fields => encodeCommand({type: 'setProgramInput', inputId: fields.Source})],
    ['CPvI', [0], 4, fields => encodeCommand({type: 'setPreviewInput', inputId: fields.Source})],
    [
      'CTTp',
      [1, 0],
      3,
      fields => encodeCommand({type: 'setTransitionStyle', style: STYLES[fields.NextStyle]}),
    ],
    ['CTMx', [0], 2, encodeRate('mix')],
    ['CTDp', [1, 0], 3, encodeRate('dip')],
    ['CTWp', [0, 1, 0], 4, encodeRate('wipe')],
    ['CTDv', [0, 1, 0], 4, encodeRate('dve')],
    [
      'CKOn',
      [0],
      4,
      fields =>
        encodeCommand({
          type: 'setKeyerOnAir',
          keyerIndex: fields.KeyerIndex,
          isOnAir: fields.OnAir,
        }),
    ],
    [
      'StrR',
      [],
      4,
      fields => encodeCommand({type: fields.IsStreaming ? 'startStreaming' : 'stopStreaming'}),
    ],
    [
      'RcTM',
      [],
      4,
      fields => encodeCommand({type: fields.IsRecording ? 'startRecording' : 'stopRecording'}),
    ],
    ['SRDR', [], 0, () => STREAM_DURATION_REQUEST],
    ['RMDR', [], 0, () => RECORDING_DURATION_REQUEST],
    [
      'CRSS',
      [7],
      1089,
      fields =>
        encodeStreamSettings({
          serviceName: fields.ServiceName,
          serverUrl: fields.Url,
          streamKey: fields.Key,
        }),
    ],
  ])('encodes %s', (name, prefix, endOffset, encodeFields) => {
    const vectors = readVectors(name).filter(({command}) => !(command.NextStyle >= STYLES.length));
    expect(vectors.length).toBeGreaterThan(0);
    for (const {bytes, command} of vectors) {
      bytes.fill(0, 8 + endOffset).set(prefix, 8);

      expect(Buffer.from(encodeFields(command)).toString('hex')).toBe(bytes.toString('hex'));
    }
  });
});
