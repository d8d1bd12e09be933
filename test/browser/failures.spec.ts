import {expect} from '@playwright/test';
import {DATABASE_FILE_NAME} from '../../dev/phone/nodeStorage';
import {test} from '../../dev/previewFixtures';
import {createShowSetup} from '../support/sampleRecords';
import {getShownText, pressButton, readFileText} from '../support/screenActions';

const HANDSHAKE_FLAG = 0x10;

test('a render error offers a way back and keeps the session', async ({
  page,
  openApp,
  simulation,
  consoleLines,
}) => {
  const {atem} = simulation.switchers;
  await openApp(createShowSetup(simulation));
  await pressButton(page, /^Go Live/);
  await expect(getShownText(page, 'On air')).toBeVisible();
  let handshakePacketCount = 0;
  atem.link.setState({
    shouldDropDatagram(bytes) {
      handshakePacketCount += bytes[0] & HANDSHAKE_FLAG ? 1 : 0;
      return false;
    },
  });

  // Home formats the bitrate with this method at its next render.
  await page.evaluate(
    'window.formatNumber = Number.prototype.toLocaleString; Number.prototype.toLocaleString = null',
  );
  await expect(page.getByRole('heading', {name: 'This screen could not be shown'})).toBeVisible();
  await page.evaluate('void (Number.prototype.toLocaleString = formatNumber)');
  await pressButton(page, 'Back to the start');

  await expect(getShownText(page, 'On air')).toBeVisible();
  expect(handshakePacketCount).toBe(0);
  expect(consoleLines.splice(0).join()).toContain('toLocaleString');
});

test('an unreadable database is reported and left as it is', async ({
  page,
  openApp,
  getPhoneFiles,
}) => {
  const content = 'not a database '.repeat(100);
  getPhoneFiles().set(DATABASE_FILE_NAME, Buffer.from(content));

  await openApp();

  await expect(page.getByRole('heading', {name: 'Your data could not be opened'})).toBeVisible();
  expect(readFileText(getPhoneFiles(), DATABASE_FILE_NAME)).toBe(content);

  getPhoneFiles().set(DATABASE_FILE_NAME, Buffer.alloc(0));
  await pressButton(page, 'Retry');
  await expect(page.getByRole('tab', {name: 'Stream'})).toBeVisible();
});
