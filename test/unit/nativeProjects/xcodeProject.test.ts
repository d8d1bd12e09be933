import {join} from 'node:path';
import {parse} from '@bacons/xcode/json';
import {version} from '../../../package.json';
import {hasFile, listFiles, listMatches, readText} from '../../support/projectFiles';

const projectText = readText('ios/TallyCue.xcodeproj/project.pbxproj');
const {objects, rootObject} = parse(projectText);
const project = objects[rootObject];

const getObjects = ids => ids.map(id => objects[id]);
const [app, widget] = getObjects(project.targets);

function findPhase(target, isa) {
  return getObjects(target.buildPhases).find(phase => phase.isa === isa);
}

/** No group has a path, so each file's path is relative to ios/. */
function listPhasePaths(target, isa) {
  return getObjects(findPhase(target, isa).files)
    .flatMap(({fileRef}) => getObjects(objects[fileRef].children ?? [fileRef]))
    .map(({path}) => join('ios', path))
    .sort();
}

function getBuildSettings(target, configurationName) {
  const [projectSettings, targetSettings] = [project, target].map(
    owner =>
      getObjects(objects[owner.buildConfigurationList].buildConfigurations).find(
        ({name}) => name === configurationName,
      ).buildSettings,
  );
  return {...projectSettings, ...targetSettings};
}

it('defines every object that the project and its scheme refer to', () => {
  const scheme = readText('ios/TallyCue.xcodeproj/xcshareddata/xcschemes/TallyCue.xcscheme');
  const referencedIds = listMatches(projectText + scheme, /\b([0-9A-F]{24})\b/g);

  expect(new Set(referencedIds)).toEqual(new Set(Object.keys(objects)));
});

it('names only files that exist, apart from those that CocoaPods generates', () => {
  const paths = Object.values(objects)
    .filter(({isa, sourceTree}) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map(({path}) => join('ios', path))
    .filter(path => !path.includes('Pods-TallyCue'));

  expect(paths).toContain('ios/TallyCue/AppDelegate.swift');
  expect(paths.filter(path => !hasFile(path))).toEqual([]);
});

it.each([app, widget])('compiles every source file of $name', target => {
  const expectedPaths = [`ios/${target.name}`, 'ios/Shared'].flatMap(directory =>
    listFiles(directory, /\.(swift|m)$/),
  );

  expect(listPhasePaths(target, 'PBXSourcesBuildPhase')).toEqual(expectedPaths.sort());
});

it('copies the fonts, sounds, translations and privacy manifest into the app', () => {
  expect(project.knownRegions).toEqual(expect.arrayContaining(['en', 'de']));
  expect(listPhasePaths(app, 'PBXResourcesBuildPhase')).toEqual([
    'assets/fonts',
    'assets/sounds',
    'ios/TallyCue/Images.xcassets',
    'ios/TallyCue/LaunchScreen.storyboard',
    'ios/TallyCue/PrivacyInfo.xcprivacy',
    'ios/TallyCue/de.lproj/InfoPlist.strings',
    'ios/TallyCue/en.lproj/InfoPlist.strings',
  ]);
});

it('builds the widget extension and embeds it directly after the resources', () => {
  const [dependency] = getObjects(app.dependencies);
  const phases = getObjects(app.buildPhases);
  // Behind a script phase, the copy causes a dependency cycle.
  const embedPhase = phases[phases.indexOf(findPhase(app, 'PBXResourcesBuildPhase')) + 1];

  expect(widget.productType).toBe('com.apple.product-type.app-extension');
  expect(objects[dependency.target]).toBe(widget);
  expect(objects[objects[dependency.targetProxy].remoteGlobalIDString]).toBe(widget);
  expect(embedPhase).toMatchObject({isa: 'PBXCopyFilesBuildPhase', dstSubfolderSpec: 13});
  expect(getObjects(embedPhase.files)).toMatchObject([{fileRef: widget.productReference}]);
});

it.each(['Debug', 'Release'])('gives both targets consistent %s settings', configurationName => {
  const appSettings = getBuildSettings(app, configurationName);
  const sharedSettings = {
    MARKETING_VERSION: version,
    CURRENT_PROJECT_VERSION: appSettings.CURRENT_PROJECT_VERSION,
    IPHONEOS_DEPLOYMENT_TARGET: Number(/^platform :ios, '(.+)'/m.exec(readText('ios/Podfile'))[1]),
    TARGETED_DEVICE_FAMILY: '1,2',
  };

  expect(appSettings).toMatchObject({
    ...sharedSettings,
    INFOPLIST_FILE: 'TallyCue/Info.plist',
    CODE_SIGN_ENTITLEMENTS: 'TallyCue/TallyCue.entitlements',
    SWIFT_OBJC_BRIDGING_HEADER: 'TallyCue/TallyCue-Bridging-Header.h',
  });
  expect(getBuildSettings(widget, configurationName)).toMatchObject({
    ...sharedSettings,
    INFOPLIST_FILE: 'TallyCueWidget/Info.plist',
    PRODUCT_BUNDLE_IDENTIFIER: `${appSettings.PRODUCT_BUNDLE_IDENTIFIER}.widget`,
    SKIP_INSTALL: 'YES',
  });
});
