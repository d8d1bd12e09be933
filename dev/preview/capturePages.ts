export interface CapturePage {
  title: string;
  /** Shown after the page's button is pressed, with no page load. */
  setupHtml: string;
  serverUrl: string;
  streamKey: string;
}

function createPage(
  title: string,
  serverUrl: string,
  streamKey: string,
  renderSetup: (serverHtml: string, keyHtml: string) => string,
): CapturePage {
  const setupHtml = renderSetup(serverUrl, streamKey.replaceAll('&', '&amp;'));
  return {title, serverUrl, streamKey, setupHtml};
}

/** One invented page for each way in which known services present a server and key, by host. */
export const CAPTURE_PAGES: Record<string, CapturePage> = {
  'named-inputs.example.test': createPage(
    'Named inputs',
    'rtmps://upload-1.example.test:443/rtmp/',
    '17000000000000042?s_bl=1&s_sw=0&a=Sample%2BKey-4e5f',
    (
      server,
      key,
    ) => `<input readonly name="live-creation-modal-start-pane-stream-url" value="${server}">
      <input readonly name="live-creation-modal-start-pane-stream-key" value="${key}">`,
  ),
  'backup-key.example.test': createPage(
    'Backup key and collapsed server',
    'rtmps://live-api.example.test:443/rtmp/',
    'FB-100000000000042-0-SampleKeySam5f6a',
    (
      server,
      key,
    ) => `<p>Backup stream key</p><input readonly value="FB-100000000000042-1-SampleKeySam0000">
      <p>Clé de stream</p><input readonly value="${key}">
      <details><summary>Advanced settings</summary><input readonly value="${server}"></details>`,
  ),
  'masked-key.example.test': createPage(
    'Key masked until revealed',
    'rtmp://push-1.example.test/game/',
    'stream-1000000000000000042?expire=1900000000&sign=6a7b',
    (
      server,
      key,
    ) => `<p>Server URL</p><div>${server}</div><p>Stream key</p><div id="secret">stream-••••••••</div>
      <button onclick="secret.textContent='${key}'">Reveal</button>`,
  ),
  'labelled-inputs.example.test': createPage(
    'Labelled inputs',
    'rtmps://0a1b2c.example.test:2935/live/3d4e5f60718293a4',
    'samplekey',
    (server, key) => `<label>Stream-URL <input readonly value="${server}"></label>
      <label>Stream-Schlüssel <input readonly value="${key}"></label>`,
  ),
  'password-input.example.test': createPage(
    'Key in a password input',
    'rtmps://0123456789ab.example.test:443/app',
    'sk_us-west-2_SampleKeySampleKey_SampleKeySampleKey8c9d',
    (server, key) =>
      `<input readonly value="${server}"><input readonly type="password" value="${key}">`,
  ),
  'plain-text.example.test': createPage(
    'Key as text',
    'rtmp://va.example.test:80/x',
    'k3samplek9d0',
    (
      server,
      key,
    ) => `<p>Source id <span>s0urce1d2e3f</span></p><p>RTMP URL <span>${server}</span></p>
      <p>RTMP(s) stream key <span>${key}</span></p>`,
  ),
};

export function renderCapturePage({title, setupHtml}: CapturePage): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title>
    <style>
      body { margin: 0; padding: 16px; background: Canvas; font: 16px system-ui; overflow-wrap: anywhere; }
      input, button { box-sizing: border-box; width: 100%; margin: 6px 0; padding: 12px; font: inherit; }
    </style>
    <h1>Sample live producer</h1><p>${title}</p>
    <template id="setup">${setupHtml}<button onclick="this.textContent='You are live'">Go live</button></template>
    <button onclick="this.replaceWith(setup.content)">Create live video</button>`;
}
