import {readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import {LIGHT_COLORS} from '../../../styles/colors';
import {FONTS} from '../../../styles/typography';
import {CUE_NAMES} from '../../../types/adapters/feedback';
import {MDNS_SERVICE_TYPES} from '../../../types/adapters/network';
import {
  hasFile,
  listFiles,
  listMatches,
  readPlist,
  readText,
  resolvePath,
} from '../../support/projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const info = readPlist('ios/TallyCue/Info.plist');

it.each(
  ['ios/TallyCue', 'ios/TallyCueWidget'].flatMap(directory =>
    listFiles(directory, /\.(plist|entitlements|xcprivacy|storyboard)$/),
  ),
)('%s is well-formed', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});

it('declares what locked tally needs', () => {
  expect(info).toMatchObject({UIBackgroundModes: ['audio'], NSSupportsLiveActivities: true});
  expect(readPlist('ios/TallyCue/TallyCue.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(readPlist('ios/TallyCueWidget/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

it('declares the Bonjour types, and cleartext for local devices only', () => {
  expect(info).toMatchObject({
    NSBonjourServices: expect.arrayContaining(MDNS_SERVICE_TYPES),
    NSAppTransportSecurity: {NSAllowsLocalNetworking: true, NSAllowsArbitraryLoads: false},
  });
});

it('registers the scene delegate and the scheme of the OAuth redirect', () => {
  const [redirectScheme] = listMatches(readText('index.js'), /redirectUrl: '([^:]+):/g);

  expect(info.CFBundleURLTypes).toMatchObject([{CFBundleURLSchemes: [redirectScheme]}]);
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ],
  });
});

it.each(['en', 'de'])('has every usage text in %s', language => {
  const strings = readText(`ios/TallyCue/${language}.lproj/InfoPlist.strings`);
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

  expect(usageKeys).toContain('NSLocalNetworkUsageDescription');
  expect(listMatches(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(usageKeys);
  expect(info.CFBundleLocalizations).toContain(language);
});

it('declares no tracking and no collected data', () => {
  expect(readPlist('ios/TallyCue/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it('has a file for each font, cue and catalogue image', () => {
  const fontPaths = Object.values(FONTS).map(family => `fonts/${family}.ttf`);
  const imagePaths = listFiles('ios/TallyCue/Images.xcassets', /\.json$/).flatMap(path =>
    (JSON.parse(readText(path)).images ?? []).map(image => join(dirname(path), image.filename)),
  );
  const paths = [
    ...fontPaths.map(path => `assets/${path}`),
    ...CUE_NAMES.map(name => `assets/sounds/cue_${name}.wav`),
    ...imagePaths,
  ];

  expect(info.UIAppFonts).toEqual(fontPaths.sort());
  expect(paths.filter(path => !hasFile(path))).toEqual([]);
});

it('has an app icon without an alpha channel', () => {
  const path = 'ios/TallyCue/Images.xcassets/AppIcon.appiconset/AppIcon.png';

  expect(readFileSync(resolvePath(path))[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

it("draws the Live Activity in the app's tally colours", () => {
  const source = readText('ios/TallyCueWidget/TallyAppearance.swift');
  const matches = [...source.matchAll(/static let (\w+) = Color\(rgb: 0x(\w+)\)/g)];
  const colors = Object.fromEntries(matches.map(([, name, digits]) => [name, `#${digits}`]));

  expect(colors).toHaveProperty('program');
  expect(LIGHT_COLORS).toMatchObject(colors);
});
