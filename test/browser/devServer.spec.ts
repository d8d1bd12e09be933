import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {expect} from '@playwright/test';
import WebSocket from 'ws';
import {getTargetError} from '../../dev/bridge/networkFunctions';
import {test} from '../../dev/previewFixtures';
import {fillDestinationForm, getShownText, pressButton} from '../support/screenActions';

function readPreviewUrl(stream) {
  return new Promise((resolve, reject) => {
    stream.on('data', chunk => {
      const match = /http:\/\/127\S+/.exec(String(chunk));
      return match && resolve(new URL(match[0]));
    });
    stream.on('end', () => reject(new Error('the dev server ended without printing a URL')));
  });
}

test('npm run dev avoids a busy port, leads to a confirmed key and ends on Ctrl-C', async ({
  page,
}, testInfo) => {
  const busyServer = createServer().listen(0, '127.0.0.1');
  await once(busyServer, 'listening');
  const busyPort = String(busyServer.address().port);
  const devProcess = spawn(
    'npm',
    ['run', 'dev', '--', '--port', busyPort, '--data-dir', testInfo.outputDir],
    {detached: true},
  );
  const processEnd = once(devProcess, 'close');
  let url;
  try {
    url = await readPreviewUrl(devProcess.stdout);
    expect(url.port).not.toBe(busyPort);

    const foreignSocket = new WebSocket(`ws://${url.host}/bridge?phone=1`, {
      origin: `http://127.0.0.1:${busyPort}`,
    });
    await expect(once(foreignSocket, 'open')).rejects.toThrow('403');

    await page.setViewportSize({width: 1280, height: 800});
    await page.goto(url.href, {timeout: 60000});
    const phone = page.locator('.phone');
    await pressButton(phone, 'Continue');
    await expect(getShownText(page, 'Connected')).toBeVisible();
    await pressButton(phone, /Choose a destination/);
    await pressButton(phone, 'Custom');
    await fillDestinationForm(phone);
    await pressButton(phone, 'Save');
    await pressButton(phone, 'Send to device');
    await pressButton(phone, 'Send');
    await expect(getShownText(page, 'Sent and confirmed')).toBeVisible();

    const switcherCard = page.getByRole('region', {name: 'ATEM Mini Pro'});
    await pressButton(phone, 'Done');
    await pressButton(switcherCard, 'On Air');
    await expect(switcherCard).toContainText('••••1a2b');
    await expect(getShownText(page, 'On air')).toBeVisible();
  } finally {
    await page.close();
    busyServer.close();
    // A terminal sends Ctrl-C to the whole process group.
    process.kill(-devProcess.pid, 'SIGINT');
  }
  await processEnd;
  await expect(fetch(url)).rejects.toThrow();
});

test('the bridge allows only loopback targets unless --lan is set', () => {
  expect(getTargetError('127.0.0.1', false)).toBeNull();
  expect(getTargetError('192.0.2.10', false)).toMatchObject({code: 'networkFailure'});
  expect(getTargetError('127.0.0.1.example.test', false)).toMatchObject({code: 'networkFailure'});
  expect(getTargetError('192.0.2.10', true)).toBeNull();
});
