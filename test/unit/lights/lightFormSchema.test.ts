import fc from 'fast-check';
import {lightFormSchema} from '../../../lib/Services/lights/lightFormSchema';
import {
  detectHttpPreset,
  EMPTY_LIGHT_FORM,
  LIGHT_PROTOCOLS,
  PRESET_PATHS,
} from '../../../lib/Services/lights/lightFormValues';
import {TRANSLATIONS} from '../../../locales';

const VALID_VALUES = {
  ...EMPTY_LIGHT_FORM,
  name: 'Camera 2',
  host: '192.0.2.10',
  port: '80',
  callPath: '/on',
  deviceId: 'cam2',
};
const PROPERTY_OPTIONS = {seed: 3, numRuns: 300};

const parseValues = changes => lightFormSchema.parse({...VALID_VALUES, ...changes});

function getFieldErrors(changes) {
  const issues = lightFormSchema.safeParse({...VALID_VALUES, ...changes}).error?.issues ?? [];
  return Object.fromEntries(issues.map(issue => [issue.path.join(), issue.message]));
}

describe.each(LIGHT_PROTOCOLS)('address of a %s light', protocol => {
  it.each([
    ' 192.0.2.10 ',
    '192,0,2,10',
    '192.000.002.010',
    'http://192.0.2.10/',
    '\u200b192.0.2.10\n',
  ])('reads %j as 192.0.2.10', host => {
    expect(parseValues({protocol, host})).toMatchObject({host: '192.0.2.10', port: 80});
  });

  it.each(['80', ''])('prefers a port in the address to the port field %j', port => {
    expect(parseValues({protocol, host: '192.0.2.10:9910', port})).toMatchObject({
      host: '192.0.2.10',
      port: 9910,
    });
  });

  it('reports every invalid field at once', () => {
    expect(getFieldErrors({protocol, name: ' ', host: '192.0.2.300', port: '65536'})).toEqual({
      name: 'nameRequired',
      host: 'addressOutOfRange',
      port: 'portInvalid',
    });
  });
});

it('keeps only the fields of the chosen protocol', () => {
  expect(parseValues({protocol: 'wled', password: 'secret', displayAddress: 'x'})).toEqual({
    protocol: 'wled',
    name: 'Camera 2',
    host: '192.0.2.10',
    port: 80,
    input: null,
  });
});

it.each([
  [{protocol: 'wled', host: 'wled.local'}, {host: 'addressInvalid'}],
  [{protocol: 'wled', host: '192.0.2.10:0'}, {host: 'portInvalid'}],
  [{protocol: 'tsl', displayAddress: '127'}, {displayAddress: 'tsl3AddressInvalid'}],
  [
    {protocol: 'tsl', version: '5.0', displayAddress: '65535'},
    {displayAddress: 'tsl5AddressInvalid'},
  ],
  [{protocol: 'tallyArbiter', deviceId: ''}, {deviceId: 'lightDeviceRequired'}],
  [{protocol: 'tallyArbiter', password: 'a\nb'}, {password: 'lightTextCharacters'}],
  [{protocol: 'http', host: 'https://192.0.2.10'}, {host: 'lightHttpsUnsupported'}],
  [{protocol: 'wled', host: 'https://192.0.2.10:8443'}, {host: 'lightHttpsUnsupported'}],
  [{protocol: 'http', callPath: ' '}, {callPath: 'lightPathRequired'}],
  [{protocol: 'http', callPath: '/a\r\nHost: b'}, {callPath: 'lightTextCharacters'}],
  [{protocol: 'http', endPath: 'http://192.0.2.11/off'}, {endPath: 'lightPathOtherHost'}],
  [{protocol: 'http', callPath: '/a?token=1', endPath: '/b?token=2'}, {endPath: 'lightPathSecret'}],
  [{protocol: 'http', callPath: '/a?token={password}'}, {password: 'lightPasswordRequired'}],
])('rejects %j', (changes, expectedErrors) => {
  expect(getFieldErrors(changes)).toEqual(expectedErrors);
});

it('refuses oversized text', () => {
  const text = 'a'.repeat(1000000);

  expect(getFieldErrors({protocol: 'http', host: text, callPath: text, password: text})).toEqual({
    host: 'addressInvalid',
    callPath: 'lightTextTooLong',
    password: 'lightTextTooLong',
  });
});

it.each(['tallyMa', 'tasmota', 'shelly'])('keeps the %s preset recognisable', preset => {
  expect(detectHttpPreset(parseValues({protocol: 'http', ...PRESET_PATHS[preset]}))).toBe(preset);
});

it.each([
  [{host: 'Tally01.local'}, {host: 'tally01.local'}],
  [{callPath: ' on?text=Ruf ü&color=#fff\n'}, {callPath: '/on?text=Ruf%20%C3%BC&color=%23fff'}],
  [{callPath: '192.0.2.10/on'}, {callPath: '/on'}],
  [
    {callPath: '/press?key=1', endPath: '/press?key=2'},
    {endPath: '/press?key=2', password: ''},
  ],
  [{callPath: '/api/{password}/on', password: 'abc'}, {callPath: '/api/{password}/on'}],
  [
    {host: 'http://192.0.2.10:81/Go?x=1', callPath: ''},
    {port: 81, callPath: '/Go?x=1'},
  ],
  [
    {host: '', callPath: 'HTTP://192.0.2.12:81/on'},
    {host: '192.0.2.12', port: 81, callPath: '/on'},
  ],
  [
    {host: 'http://crew:A+b%40c@192.0.2.10'},
    {host: '192.0.2.10', username: 'crew', password: 'A+b@c'},
  ],
  [
    {callPath: 'http://crew:abc@192.0.2.10/on'},
    {callPath: '/on', username: 'crew', password: 'abc'},
  ],
  [
    {callPath: '/on?Password=a%26b&x=1', endPath: '/off?Password=a%26b', password: 'previous'},
    {callPath: '/on?Password={password}&x=1', endPath: '/off?Password={password}', password: 'a&b'},
  ],
])('reads the HTTP fields %j', (changes, expectedSettings) => {
  expect(parseValues({protocol: 'http', ...changes})).toMatchObject(expectedSettings);
});

it('keeps any pasted password out of the other fields', () => {
  const passwords = fc.string({maxLength: 20}).map(text => `S3cret${text}!`);
  const templates = fc.constantFrom(
    'http://crew:$@192.0.2.10/on',
    'http://192.0.2.10/on?a=1&api_key=$',
  );
  fc.assert(
    fc.property(
      passwords,
      templates,
      fc.constantFrom('host', 'callPath'),
      (pastedPassword, template, fieldName) => {
        const url = template.split('$').join(encodeURIComponent(pastedPassword));
        const {password, ...row} = parseValues({protocol: 'http', callPath: '', [fieldName]: url});
        expect(password).toBe(pastedPassword);
        expect(JSON.stringify(row)).not.toContain('S3cret');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('answers any text with settings that parse to themselves, or with a translated field error', () => {
  const fragments = fc.constantFrom(
    'http://',
    '192.0.2.10',
    '/',
    '//',
    ':',
    '@',
    '?',
    '&',
    '#',
    '%',
    '\\',
    '..',
    'token=',
    '{password}',
    ' ',
    'a',
    '8',
    'ü',
    '\ud83c',
  );
  const text = fc.array(fragments, {maxLength: 7}).map(parts => parts.join(''));
  fc.assert(
    fc.property(
      fc.record({host: text, callPath: text, endPath: text}, {requiredKeys: ['callPath']}),
      fields => {
        const changes = {protocol: 'http', ...fields};
        const errorCodes = Object.values(getFieldErrors(changes));
        expect(Object.keys(TRANSLATIONS.en.errors)).toEqual(expect.arrayContaining(errorCodes));
        if (errorCodes.length === 0) {
          const {host, callPath, password} = parseValues(changes);
          expect(parseValues({protocol: 'http', host, callPath, password})).toMatchObject({
            host,
            callPath,
            password,
          });
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
