import type {StreamSettings} from '../../../types/switcher';
import {AppError} from '../../Helpers/appError';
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

/** Selects the URL and key and keeps the quality level. `state` follows the device meanwhile. */
export async function writePresenterSettings(
  {serverUrl, streamKey}: StreamSettings,
  state: PresenterState,
  sendBlock: (block: Block) => Promise<void>,
): Promise<void> {
  const qualityLevel = state.fields['Current Quality Level'] || DEFAULT_QUALITY_LEVEL;
  const platforms = parseList(state.fields['Available Default Platforms']);
  const hasCustomUrl = platforms.includes(CUSTOM_URL_PLATFORM);
  // The echo of a write follows its `ACK`, so it has arrived when the next request is acknowledged.
  const readSettings = (): Promise<void> => sendBlock(createBlock(SETTINGS_HEADER));

  if (!hasCustomUrl && !hasServerUrl(state, serverUrl)) {
    if (parseList(state.fields.Files).includes(XML_FILE_NAME)) {
      await sendBlock(createBlock('STREAM XML', {Action: 'Remove', Files: XML_FILE_NAME}));
    }
    await sendBlock({
      header: XML_BLOCK_HEADER,
      lines: createStreamXmlLines(serverUrl, qualityLevel),
    });
    await readSettings();
    // Later sessions trust the platform's name, so it is selected only after a matching echo.
    if (state.xmlServerUrl !== serverUrl) {
      throw new AppError('settingsNotAccepted', `echo of ${XML_FILE_NAME} lacks serverUrl`);
    }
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
  await readSettings();
}
