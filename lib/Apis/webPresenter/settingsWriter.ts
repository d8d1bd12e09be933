import type {StreamSettings} from '../../../types/switcher';
import {AppError} from '../../Helpers/appError';
import {waitForDelay} from '../../Helpers/timing';
import {createBlock, parseList, type Block} from './blockCodec';
import {hasServerUrl, type PresenterState} from './presenterState';
import {
  createStreamXmlLines,
  DEFAULT_QUALITY_LEVEL,
  getXmlPlatformName,
  XML_BLOCK_HEADER,
  XML_FILE_NAME,
  XML_SERVER_NAME,
} from './streamXml';

/** Offered from firmware 3.3. */
const CUSTOM_URL_PLATFORM = 'Custom URL H.264';
const SETTINGS_HEADER = 'STREAM SETTINGS';
const UPLOAD_CHECK_COUNT = 10;
const UPLOAD_CHECK_INTERVAL_MS = 100;

type SendBlock = (block: Block) => Promise<void>;

/** Later sessions trust the platform's name, so this requires an echo that has `serverUrl`. */
async function uploadPlatform(
  serverUrl: string,
  qualityLevel: string,
  state: PresenterState,
  sendBlock: SendBlock,
): Promise<void> {
  if (parseList(state.fields.Files).includes(XML_FILE_NAME)) {
    await sendBlock(createBlock('STREAM XML', {Action: 'Remove', Files: XML_FILE_NAME}));
  }
  await sendBlock({header: XML_BLOCK_HEADER, lines: createStreamXmlLines(serverUrl, qualityLevel)});
  // The device can acknowledge the file before it has loaded it.
  for (let checkIndex = 0; checkIndex < UPLOAD_CHECK_COUNT; checkIndex++) {
    await sendBlock(createBlock(SETTINGS_HEADER));
    const platformNames = parseList(state.fields['Available Custom Platforms']);
    if (state.xmlServerUrl === serverUrl && platformNames.includes(getXmlPlatformName(serverUrl))) {
      return;
    }
    await waitForDelay(UPLOAD_CHECK_INTERVAL_MS);
  }
  throw new AppError(
    'settingsNotAccepted',
    `device does not report serverUrl from ${XML_FILE_NAME}`,
  );
}

/** Selects the URL and key and keeps the quality level. `state` follows the device meanwhile. */
export async function writePresenterSettings(
  {serverUrl, streamKey}: StreamSettings,
  state: PresenterState,
  sendBlock: SendBlock,
): Promise<void> {
  const qualityLevel = state.fields['Current Quality Level'] || DEFAULT_QUALITY_LEVEL;
  const platformNames = parseList(state.fields['Available Default Platforms']);
  const hasCustomUrl = platformNames.includes(CUSTOM_URL_PLATFORM);
  if (!hasCustomUrl && !hasServerUrl(state, serverUrl)) {
    await uploadPlatform(serverUrl, qualityLevel, state, sendBlock);
  }
  await sendBlock(
    createBlock(SETTINGS_HEADER, {
      'Current Platform': hasCustomUrl ? CUSTOM_URL_PLATFORM : getXmlPlatformName(serverUrl),
      'Current Server': hasCustomUrl ? 'Custom' : XML_SERVER_NAME,
      'Current Quality Level': qualityLevel,
      ...(hasCustomUrl && {'Current URL': serverUrl}),
      'Stream Key': streamKey,
    }),
  );
  // A write that changes nothing may have no echo, so the complete block is read back.
  await sendBlock(createBlock(SETTINGS_HEADER));
}
