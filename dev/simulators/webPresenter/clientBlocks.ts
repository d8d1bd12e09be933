import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {z} from 'zod';
import {findPlatform, type Platform, type PresenterDeviceState} from './deviceState';
import {formatBlock, getFieldsByHeader, type Fields} from './stateBlocks';

type State = PresenterDeviceState;

/** The effect of a block that the device acknowledges. */
export interface BlockResult {
  /** For a write: `Start`, `Stop`, `Remove`, `STREAM SETTINGS` or `STREAM XML`. */
  commandName?: string;
  /** Sent to the requesting client after `ACK`. */
  reply?: string;
  changes?: Partial<State>;
}

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: tagName => ['server', 'profile', 'config'].includes(tagName),
});
const profileSchema = z.object({
  name: z.string(),
  config: z.array(z.object({bitrate: z.string()})),
});
const serviceSchema = z.object({
  name: z.string(),
  servers: z.object({server: z.array(z.object({name: z.string(), url: z.string()}))}),
  profiles: z.object({profile: z.array(profileSchema)}),
});

function parsePlatformXml(xml: string): Platform | undefined {
  const isWellFormed = xml.startsWith('<?xml') && XMLValidator.validate(xml) === true;
  const {data} = serviceSchema.safeParse(isWellFormed && xmlParser.parse(xml).streaming?.service);
  return (
    data && {
      name: data.name,
      urlByServer: Object.fromEntries(data.servers.server.map(({name, url}) => [name, url])),
      qualityLevels: data.profiles.profile.map(({name}) => name),
    }
  );
}

function uploadXml(state: State, fileName: string, xml: string): BlockResult | null {
  const platform = parsePlatformXml(xml);
  if (!platform) {
    return null;
  }
  return {
    commandName: 'STREAM XML',
    ...(!state.ignoresStreamSettings && {
      reply: `STREAM XML ${fileName}:\n${xml}\n\n`,
      changes: {platformByFileName: {...state.platformByFileName, [fileName]: platform}},
    }),
  };
}

/** An invalid value is ignored. A new platform starts with its first server and quality level. */
function getSettingsChanges(state: State, fields: Partial<Fields>): Partial<State> {
  const streamKey = (fields['Stream Key'] ?? state.streamKey).slice(0, state.maxKeyLength);
  const platform = findPlatform(state, fields['Current Platform']) ?? findPlatform(state);
  if (!platform) {
    return {streamKey};
  }
  const selectOption = (options: string[], key: string, current: string): string =>
    options.find(option => option === fields[key]) ??
    (platform.name === state.platformName ? current : options[0]);
  const {urlByServer, qualityLevels} = platform;
  const serverName = selectOption(Object.keys(urlByServer), 'Current Server', state.serverName);
  return {
    streamKey,
    serverName,
    platformName: platform.name,
    qualityLevel: selectOption(qualityLevels, 'Current Quality Level', state.qualityLevel),
    customUrl: (urlByServer[serverName] === null && fields['Current URL']) || state.customUrl,
  };
}

export function getActionChanges(state: State, action?: string): Partial<State> {
  if (action === 'Start' && state.status === 'Idle' && state.isPowered) {
    return {status: 'Connecting'};
  }
  return action === 'Stop' ? {status: 'Idle', streamSeconds: 0} : {};
}

function writeFields(state: State, header: string, fields: Partial<Fields>): BlockResult {
  const action = fields.Action;
  if (header === 'STREAM SETTINGS') {
    const changes = state.ignoresStreamSettings ? {} : getSettingsChanges(state, fields);
    return {commandName: header, changes};
  }
  if (header === 'STREAM XML') {
    const entries = Object.entries(state.platformByFileName).filter(
      ([fileName]) =>
        action !== 'Remove All' && !(action === 'Remove' && fileName === fields.Files),
    );
    return {commandName: action, changes: {platformByFileName: Object.fromEntries(entries)}};
  }
  return header === 'STREAM STATE'
    ? {commandName: action, changes: getActionChanges(state, action)}
    : {};
}

/** Returns `null` for a block that the device answers with `NACK`. */
export function interpretBlock(state: State, blockText: string): BlockResult | null {
  const [headerLine, ...lines] = blockText.split('\n');
  const fileName = /^STREAM XML (.+):$/.exec(headerLine)?.[1];
  if (fileName) {
    return uploadXml(state, fileName, lines.join('\n'));
  }
  const block = Object.entries(getFieldsByHeader(state)).find(([key]) => `${key}:` === headerLine);
  const entries = lines.map(line => /^([^:]+): ?(.*)$/s.exec(line)?.slice(1) ?? []);
  if (!block || entries.some(entry => entry.length === 0)) {
    return null;
  }
  const [header, currentFields] = block;
  return lines.length === 0
    ? {reply: formatBlock(header, Object.entries(currentFields))}
    : writeFields(state, header, Object.fromEntries(entries));
}
