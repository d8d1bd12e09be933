import type {EncoderState, StreamStatus} from '../../../types/switcher';
import {maskStreamKey} from '../../Helpers/streamSettings';
import {parseFields, parseList, type Block} from './blockCodec';
import {getXmlPlatformName, readXmlServerUrl, XML_BLOCK_HEADER, XML_SERVER_NAME} from './streamXml';

const KEYS_BY_HEADER = [
  ['IDENTITY', ['Model', 'Unique ID']],
  ['STREAM XML', ['Files']],
  ['STREAM STATE', ['Status', 'Duration', 'Bitrate', 'Cache Used']],
  [
    'STREAM SETTINGS',
    [
      'Available Default Platforms',
      'Available Custom Platforms',
      'Current Platform',
      'Current Server',
      'Current Quality Level',
      'Current URL',
      'Stream Key',
    ],
  ],
] as const;

const ENCODER_STATE_BY_STATUS = new Map<string, EncoderState>([
  ['Idle', 'idle'],
  ['Connecting', 'connecting'],
  ['Streaming', 'streaming'],
  ['Interrupted', 'interrupted'],
  ['Flushing', 'stopping'],
]);
const SECONDS_PER_DURATION_PART = [1, 60, 3600, 86400];

/** What the device has reported in one session. */
export interface PresenterState {
  isComplete: boolean;
  fields: Partial<Record<(typeof KEYS_BY_HEADER)[number][1][number], string>>;
  /** The URL in the latest echo of the app's XML file; `null` without an echo in this session. */
  xmlServerUrl: string | null;
}

/** Merges `block`, which can hold only the changed keys. Unknown blocks and keys are skipped. */
export function applyBlock(state: PresenterState, {header, lines}: Block): void {
  if (header === 'END PRELUDE') {
    state.isComplete = true;
  } else if (header === XML_BLOCK_HEADER) {
    state.xmlServerUrl = readXmlServerUrl(lines);
  } else {
    const fields = parseFields(lines);
    for (const key of KEYS_BY_HEADER.find(entry => entry[0] === header)?.[1] ?? []) {
      state.fields[key] = fields.get(key) ?? state.fields[key];
    }
  }
}

export function hasServerUrl({fields, xmlServerUrl}: PresenterState, serverUrl: string): boolean {
  // `Current URL` can keep its value after a platform with fixed servers has been selected.
  if (fields['Current Platform']?.startsWith('Custom URL')) {
    return fields['Current URL'] === serverUrl;
  }
  const platformName = getXmlPlatformName(serverUrl);
  return (
    fields['Current Platform'] === platformName &&
    fields['Current Server'] === XML_SERVER_NAME &&
    (xmlServerUrl === null || xmlServerUrl === serverUrl) &&
    parseList(fields['Available Custom Platforms']).includes(platformName)
  );
}

/** Lists every value that determines where the device streams. */
export function getTargetValues({fields, xmlServerUrl}: PresenterState): unknown[] {
  return [
    fields['Current Platform'],
    fields['Current Server'],
    fields['Current URL'],
    fields['Stream Key'],
    xmlServerUrl,
  ];
}

function parseCount(text = ''): number {
  return Number(/^\d{1,12}/.exec(text)?.[0] ?? 0);
}

/** Parses `DD:HH:MM:SS`. */
function parseDurationSeconds(text = ''): number {
  const parts = text.split(':').reverse();
  return SECONDS_PER_DURATION_PART.reduce(
    (sum, seconds, partIndex) => sum + seconds * parseCount(parts[partIndex]),
    0,
  );
}

export function buildStreamStatus(
  {fields}: PresenterState,
  settingsRevision: number,
): StreamStatus | null {
  if (fields.Status === undefined) {
    return null;
  }
  return {
    // An unknown status is shown as neither live nor idle, and leaves Stop available.
    state: ENCODER_STATE_BY_STATUS.get(fields.Status) ?? 'interrupted',
    maskedKey: fields['Stream Key'] ? maskStreamKey(fields['Stream Key']) : null,
    settingsRevision,
    durationSeconds: parseDurationSeconds(fields.Duration),
    bitsPerSecond: parseCount(fields.Bitrate),
    cachePercent: parseCount(fields['Cache Used']),
  };
}
