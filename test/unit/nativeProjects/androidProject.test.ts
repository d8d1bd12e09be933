import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {LIGHT_COLORS} from '../../../styles/colors';
import {listFiles, listMatches, readText} from '../../support/projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const parseXml = path => parser.parse(readText(`${SOURCE_DIRECTORY}/${path}`));
const isDeclared = element => element.node !== 'remove';

const xmlPaths = listFiles(SOURCE_DIRECTORY, /\.xml$/);
const {manifest} = parseXml('AndroidManifest.xml');
const permissions = manifest['uses-permission']
  .filter(isDeclared)
  .map(({name}) => name.replace('android.permission.', ''));
const buildScript = readText('android/app/build.gradle');

it.each(xmlPaths)('%s is well-formed', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});

it('defines every resource that it refers to', () => {
  const xmlText = xmlPaths.map(readText).join('');
  const resourcePaths = listFiles(`${SOURCE_DIRECTORY}/res`, /\.(xml|png)$/).join('\n');
  const definitions = [
    ...resourcePaths.matchAll(/res\/(\w+)[\w-]*\/(\w+)\./g),
    ...xmlText.matchAll(/<(color|string|style) name="(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
  // AppCompat supplies the resources that start with `abc_`.
  const references = listMatches(xmlText, /[">]@(\w+\/(?!abc_)\w+)/g);

  expect(references).toContain('mipmap/ic_launcher_monochrome');
  expect(references.filter(reference => !definitions.includes(reference))).toEqual([]);
});

it('declares one foreground service, of type connectedDevice, with its permissions', () => {
  expect(manifest.application.service.filter(isDeclared)).toEqual([
    {
      name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      exported: 'false',
      foregroundServiceType: 'connectedDevice',
    },
  ]);
  expect(permissions).toEqual(
    expect.arrayContaining([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]),
  );
});

it('declares ACCESS_LOCAL_NETWORK exactly when the target SDK requires it', () => {
  const [targetSdk] = listMatches(readText('android/build.gradle'), /targetSdkVersion = (\d+)/g);

  expect(Number(targetSdk)).toBeGreaterThanOrEqual(36);
  expect(permissions.includes('ACCESS_LOCAL_NETWORK')).toBe(Number(targetSdk) >= 37);
});

it('allows cleartext for local devices, but not for the platforms', () => {
  const config = parseXml('res/xml/network_security_config.xml')['network-security-config'];
  const platformDomains = listMatches(readText('index.js'), /https:\/\/\w+\.([\w.]+)/g);

  expect(manifest.application.networkSecurityConfig).toBe('@xml/network_security_config');
  expect(config['base-config'].cleartextTrafficPermitted).toBe('true');
  expect(config['domain-config'].cleartextTrafficPermitted).toBe('false');
  expect(new Set(config['domain-config'].domain.map(domain => domain['#text']))).toEqual(
    new Set(platformDomains),
  );
});

it.each(['cloud-backup', 'device-transfer'])('excludes stored data from %s', sectionName => {
  const rules = parseXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  expect(rules[sectionName].exclude.map(({domain}) => domain)).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
  );
});

it('registers the scheme of the OAuth redirect', () => {
  const [redirectScheme] = listMatches(buildScript, /appAuthRedirectScheme: "(.+)"/g);

  expect(readText('index.js')).toContain(`redirectUrl: '${redirectScheme}:/`);
});

it('signs a release only with the upload key, whose passwords are not in the script', () => {
  expect(listMatches(buildScript, /signingConfigs\.(\w+)/g)).toEqual(['upload']);
  expect(buildScript).not.toMatch(/Password\s+['"]/);
});

it('uses the brand colour for the icon and the launch screen', () => {
  expect(parseXml('res/values/colors.xml').resources.color['#text']).toBe(LIGHT_COLORS.brand);
});
