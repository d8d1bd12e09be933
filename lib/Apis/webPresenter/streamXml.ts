import {Buffer} from 'buffer';
import {v5 as createNameBasedUuid} from 'uuid';

export const XML_FILE_NAME = 'TallyCue.xml';
export const XML_BLOCK_HEADER = `STREAM XML ${XML_FILE_NAME}`;
export const XML_SERVER_NAME = 'Primary';
export const DEFAULT_QUALITY_LEVEL = 'Streaming Medium';

const URL_DIGEST_LENGTH = 12;
/** Mbit/s up to 30 frames per second, and above. */
const MEGABITS_BY_QUALITY_LEVEL = new Map([
  ['Streaming High', [6, 9]],
  [DEFAULT_QUALITY_LEVEL, [4.5, 6]],
  ['Streaming Low', [3, 4]],
  ['HyperDeck High', [45, 45]],
  ['HyperDeck Medium', [25, 25]],
  ['HyperDeck Low', [12, 12]],
]);
const UNKNOWN_LEVEL_MEGABITS = [4.5, 6];
const CHARACTER_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
};

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/**
 * Firmware before 3.3 reports a URL only in the echo of an upload. A digest of the URL in the
 * platform's name lets a later session, or another phone, recognize it.
 */
export function getXmlPlatformName(serverUrl: string): string {
  const uuid = createNameBasedUuid(Buffer.from(serverUrl), createNameBasedUuid.URL);
  return `TallyCue ${uuid.slice(-URL_DIGEST_LENGTH)}`;
}

function createProfileLines(qualityLevel: string): string[] {
  const megabits = MEGABITS_BY_QUALITY_LEVEL.get(qualityLevel) ?? UNKNOWN_LEVEL_MEGABITS;
  const configLines = ['1080p', '720p'].flatMap(resolution =>
    [30, 60].map(
      (frameRate, rateIndex) =>
        `<config resolution="${resolution}" fps="${frameRate}">` +
        `<bitrate>${megabits[rateIndex] * 1e6}</bitrate><audio-bitrate>128000</audio-bitrate>` +
        '<keyframe-interval>2</keyframe-interval></config>',
    ),
  );
  return [`<profile><name>${escapeXml(qualityLevel)}</name>`, ...configLines, '</profile>'];
}

/** Offers `currentQualityLevel` and the standard levels. No line is empty, as that ends a block. */
export function createStreamXmlLines(serverUrl: string, currentQualityLevel: string): string[] {
  const qualityLevels = new Set([currentQualityLevel, ...MEGABITS_BY_QUALITY_LEVEL.keys()]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<streaming><service><name>${getXmlPlatformName(serverUrl)}</name>`,
    `<servers><server><name>${XML_SERVER_NAME}</name><url>${escapeXml(
      serverUrl,
    )}</url></server></servers>`,
    '<profiles>',
    ...[...qualityLevels].flatMap(createProfileLines),
    '</profiles></service></streaming>',
  ];
}

/** Reads the URL from the echo of `createStreamXmlLines`. Returns `''` if it has none. */
export function readXmlServerUrl(lines: string[]): string {
  const escapedUrl = /<url>([^<]*)<\/url>/.exec(lines.join(''))?.[1] ?? '';
  return escapedUrl.trim().replace(/&[a-z]+;/g, entity => CHARACTER_BY_ENTITY[entity] ?? entity);
}
