import fc from 'fast-check';
import {AppError} from '../../../lib/Helpers/appError';
import {parseHostAddress} from '../../../lib/Helpers/hostAddress';
import {
  maskStreamKey,
  parseServerUrl,
  parseStreamKey,
  splitServerUrl,
} from '../../../lib/Helpers/streamSettings';
import {parseName} from '../../../lib/Helpers/textInput';

fc.configureGlobal({seed: 20270107, numRuns: 300});

const padding = fc.string({unit: fc.constantFrom(...' \t\r\n\u00a0\u200b\u200e\ufeff')});

function getErrorCode(parseText, text) {
  try {
    parseText(text);
    return null;
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    throw error;
  }
}

describe('parseHostAddress', () => {
  it.each([
    [' 192.0.2.10 ', null],
    ['192,0,2,10', null],
    ['192.000.002.010', null],
    ['192. 0. 2. 10', null],
    ['１９２．０．２．１０', null],
    ['192.0.2.10:9910', 9910],
    ['http://192.0.2.10/', null],
    ['HTTP://192.0.2.10:8080/admin?tab=1', 8080],
  ])('reads %j as 192.0.2.10 with port %s', (text, port) => {
    expect(parseHostAddress(text)).toEqual({host: '192.0.2.10', port});
  });

  it.each([
    ['', 'addressRequired'],
    ['192.0.2.300', 'addressOutOfRange'],
    ['192.0.2', 'addressInvalid'],
    ['192.0.2.1O', 'addressInvalid'],
    ['atem.local', 'addressInvalid'],
    ['255.255.255.0', 'addressNotUnicast'],
    ['192.0.2.10:0', 'portInvalid'],
    ['192.0.2.10:65536', 'portInvalid'],
  ])('rejects %j with %s', (text, code) => {
    expect(getErrorCode(parseHostAddress, text)).toBe(code);
  });

  it('accepts a host name where one is allowed, but no mistyped address', () => {
    expect(parseHostAddress('http://Tally01.local/', true).host).toBe('tally01.local');
    expect(getErrorCode(text => parseHostAddress(text, true), '192.0.2.1O')).toBe('addressInvalid');
  });

  it('gives the canonical address for every spelling', () => {
    const octet = fc.nat(255);
    const octets = fc.tuple(fc.integer({min: 1, max: 223}), octet, octet, octet);
    fc.assert(
      fc.property(
        octets,
        fc.constantFrom('.', ','),
        fc.nat(3),
        padding,
        (values, separator, width, margin) => {
          const text = values.map(value => String(value).padStart(width, '0')).join(separator);
          expect(parseHostAddress(margin + text + margin).host).toBe(values.join('.'));
        },
      ),
    );
  });
});

describe('stream settings', () => {
  it.each([
    ['http://x', 'serverUrlScheme'],
    ['example.test/live', 'serverUrlScheme'],
    ['rtmp://', 'serverUrlHost'],
    ['rtmp://example.test:99999/live', 'serverUrlHost'],
    ['rtmp://example.test/live\nAction: Start', 'serverUrlCharacters'],
    [`rtmp://example.test/${'a'.repeat(500)}`, 'serverUrlTooLong'],
  ])('rejects server %# with its cause', (text, code) => {
    expect(getErrorCode(parseServerUrl, text)).toBe(code);
  });

  it.each([
    [' \u200b', 'streamKeyRequired'],
    ['ab\ncd', 'streamKeyCharacters'],
    ['ab cd', 'streamKeyCharacters'],
    ['ab\u200bcd', 'streamKeyCharacters'],
    ['ab\0cd', 'streamKeyCharacters'],
    ['rtmp://example.test/live', 'streamKeyIsUrl'],
    ['••••1a2b', 'streamKeyMasked'],
    ['a'.repeat(513), 'streamKeyTooLong'],
    ['ü'.repeat(257), 'streamKeyTooLong'],
    ['a'.repeat(512), null],
  ])('gives key %# the expected result', (text, code) => {
    expect(getErrorCode(parseStreamKey, text)).toBe(code);
  });

  it('removes padding and changes nothing else but the scheme', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\w%&=?+-]{1,80}$/), padding, padding, (key, left, right) => {
        expect(parseStreamKey(left + key + right)).toBe(key);
        expect(parseServerUrl(`${left}RTMPS://Example.test/${key}${right}`)).toBe(
          `rtmps://Example.test/${key}`,
        );
      }),
    );
  });

  it('masks all but the last 4 characters, and all of a short key', () => {
    expect(['abcd-1a2b', '1a2b', 'a'].map(maskStreamKey)).toEqual(['••••1a2b', '••••', '••••']);
  });

  it('splits only a URL that has a segment after the application', () => {
    expect(splitServerUrl('rtmp://example.test/app/170?a=b/c')).toEqual({
      serverUrl: 'rtmp://example.test/app',
      streamKey: '170?a=b/c',
    });
    expect(splitServerUrl('rtmp://example.test/live')).toBeNull();
    expect(splitServerUrl('rtmps://example.test:443/rtmp/')).toBeNull();
  });
});

it('counts a name in characters and puts it on one line', () => {
  expect(parseName(' Main\n hall\u00a0')).toBe('Main hall');
  expect(getErrorCode(parseName, '🎥'.repeat(40))).toBeNull();
  expect(getErrorCode(parseName, 'a'.repeat(41))).toBe('nameTooLong');
});

it.each([
  ['parseHostAddress', text => parseHostAddress(text, true).host],
  ['parseServerUrl', parseServerUrl],
  ['parseStreamKey', parseStreamKey],
  ['parseName', parseName],
])('%s throws only AppError and accepts its own result', (_name, parseText) => {
  const prefix = fc.constantFrom('', 'rtmp://', 'rtmp://a/', '10.0.0.', 'http://');
  fc.assert(
    fc.property(prefix, fc.oneof(fc.string(), fc.string({unit: 'binary'})), (start, rest) => {
      if (getErrorCode(parseText, start + rest) === null) {
        expect(parseText(parseText(start + rest))).toBe(parseText(start + rest));
      }
    }),
  );
});
