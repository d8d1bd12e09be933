import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {TRANSLATIONS} from '../../../locales';

const sourceText = ['components', 'lib', 'types']
  .flatMap(directory =>
    readdirSync(directory, {recursive: true}).map(name => join(directory, name)),
  )
  .filter(path => /\.tsx?$/.test(path))
  .map(path => readFileSync(path, 'utf8'))
  .join('\n')
  .replace(/\/\*[^]*?\*\/|^\s*\/\/.*$/gm, '');

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function findMatches(pattern) {
  return [...sourceText.matchAll(pattern)].map(match => match[1] ?? match[2]);
}

const keys = flattenTexts(TRANSLATIONS.en).map(([key]) => key.replace(/_(one|other)$/, ''));

it('has the same keys and placeholders in English and German, and no empty text', () => {
  const describeTexts = language =>
    Object.fromEntries(
      flattenTexts(TRANSLATIONS[language]).map(([key, text]) => [
        key,
        text.match(/{{.*?}}/g)?.sort() ?? [],
      ]),
    );

  expect(describeTexts('de')).toEqual(describeTexts('en'));
  expect(flattenTexts(TRANSLATIONS).filter(([, text]) => text.trim() === '')).toEqual([]);
});

// The compiler checks the keys that are built from a template.
it('has a text for every literal key', () => {
  const usedKeys = findMatches(/\bt\(\s*'([^']+)'/g);

  expect(usedKeys).toContain('common.save');
  expect(usedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

it('uses every text', () => {
  const literals = new Set(findMatches(/'([\w.]+)'|(\w+):/g));
  const templates = findMatches(/`([\w.]*\$\{[^}`]+\}(?:[\w.]|\$\{[^}`]+\})*)`/g).map(
    template =>
      new RegExp(
        `^${template
          .split(/\$\{.*?\}/)
          .join('(\\w+)')
          .replaceAll('.', '\\.')}$`,
      ),
  );
  // A name is used when it is a literal, or fills a template with names that are used.
  const isUsed = name =>
    literals.has(name) ||
    templates.some(template =>
      template
        .exec(name)
        ?.slice(1)
        .every(part => part !== name && isUsed(part)),
    );

  expect(isUsed('errors.absentFromTheSource')).toBe(false);
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
