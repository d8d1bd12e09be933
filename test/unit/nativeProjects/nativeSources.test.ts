import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {dependencies} from '../../../package.json';
import {listFiles, listMatches, readText, resolvePath} from '../../support/projectFiles';

function runNodeScript(...nodeArguments) {
  return JSON.parse(execFileSync(process.execPath, nodeArguments, {cwd: resolvePath('.')}));
}

/** Returns the text between the braces of `declaration`, which must have no nested braces. */
function readBlock(path, declaration) {
  return new RegExp(`${declaration}\\b[^{]*\\{([^}]+)`).exec(readText(path))[1];
}

const countLabels = text => listMatches(text, /(\w+):/g).length;

/** Describes the methods as the interop layer calls them. */
function listDeclaredMethods(platformInterface) {
  const text = ['CommonMethods', platformInterface]
    .map(name => readBlock('lib/Compat/tallyCueModule.ts', `interface ${name}`))
    .join('');
  return Array.from(text.matchAll(/^ {2}(\w+)\((.*)\): (\w+)/gm), ([, name, parameters, type]) => ({
    name,
    parameterCount: countLabels(parameters),
    returnsPromise: type === 'Promise',
  }));
}

it('autolinks every native library on both platforms', () => {
  const nativeLibraries = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(resolvePath(`node_modules/${name}`)).some(file => file.endsWith('.podspec')),
  );
  const config = runNodeScript('node_modules/react-native/cli.js', 'config');
  const linkedLibraries = Object.values(config.dependencies)
    .filter(({platforms}) => platforms.ios?.podspecPath && platforms.android?.packageInstance)
    .map(({name}) => name);

  expect(nativeLibraries).toContain('react-native-udp');
  expect(linkedLibraries.sort()).toEqual(nativeLibraries.sort());
});

it('finds a syntax error in two broken samples, and in no Swift or Kotlin source', () => {
  const sampleDirectory = mkdtempSync(join(tmpdir(), 'tallycue-'));
  const samplePaths = ['Broken.swift', 'Broken.kt'].map(name => join(sampleDirectory, name));
  samplePaths.forEach(path => writeFileSync(path, 'class Broken { ('));
  const sourcePaths = [
    'ios/TallyCue',
    'ios/TallyCueWidget',
    'ios/Shared',
    'android/app/src',
  ].flatMap(directory => listFiles(directory, /\.(swift|kt)$/));
  // Without this flag, V8 spends seconds optimizing the grammars.
  const invalidPaths = runNodeScript(
    '--liftoff-only',
    join(__dirname, 'findSyntaxErrors.js'),
    ...samplePaths,
    ...sourcePaths,
  );
  rmSync(sampleDirectory, {recursive: true});

  expect(invalidPaths).toEqual(samplePaths);
});

it('exports the same methods from Swift and Objective-C as TypeScript declares', () => {
  const swiftSelectors = listMatches(
    readText('ios/TallyCue/TallyCueModule.swift'),
    /@objc\((.+:)\)/g,
  );
  const exportedLabels = listMatches(
    readText('ios/TallyCue/TallyCueModule.m'),
    /RCT_EXTERN_METHOD\(([^]+?)\)\n\n/g,
  ).map(declaration => listMatches(declaration, /(\w+):/g));
  const methods = exportedLabels.map(labels => {
    const returnsPromise = labels.at(-1) === 'reject';
    return {
      name: labels[0],
      parameterCount: labels.length - (returnsPromise ? 2 : 0),
      returnsPromise,
    };
  });

  expect(methods).toEqual(listDeclaredMethods('IosMethods'));
  expect(swiftSelectors).toEqual(exportedLabels.map(labels => `${labels.join(':')}:`));
});

it('exports the same methods from Kotlin as TypeScript declares', () => {
  const source = readText('android/app/src/main/java/app/tallycue/TallyCueModule.kt');
  const matches = source.matchAll(/@ReactMethod\s+fun (\w+)\((.*)\)/g);
  const methods = Array.from(matches, ([, name, parameters]) => {
    const returnsPromise = parameters.endsWith(': Promise');
    return {name, parameterCount: countLabels(parameters) - Number(returnsPromise), returnsPromise};
  });

  expect(methods).toEqual(listDeclaredMethods('AndroidMethods'));
});

it('decodes in Swift the fields that LiveActivityContent has', () => {
  const swiftFields = readBlock('ios/TallyCue/TallyActivity.swift', 'struct Fields');
  const declaredFields = readBlock('types/adapters/feedback.ts', 'interface LiveActivityContent');

  expect(listMatches(swiftFields, /let (\w+):/g)).toEqual(
    listMatches(declaredFields, /^ {2}(\w+):/gm),
  );
});
