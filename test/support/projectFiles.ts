import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import plist from 'plist';

/** Resolves a path relative to the project's root directory. */
export const resolvePath = (path: string) => resolve(__dirname, '../..', path);

export const hasFile = (path: string) => existsSync(resolvePath(path));

export const readText = (path: string) => readFileSync(resolvePath(path), 'utf8');

export const readPlist = (path: string) => plist.parse(readText(path));

export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), {recursive: true})
    .map(path => join(directory, path))
    .filter(path => pattern.test(path));
}

/** Returns the first capture group of each match. */
export function listMatches(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
