// Prints, as a JSON array, the paths among the arguments that have a syntax error.
const {readFileSync} = require('node:fs');
const {extname} = require('node:path');
const {Language, Parser} = require('web-tree-sitter');

const GRAMMAR_BY_EXTENSION = {'.swift': 'swift', '.kt': 'kotlin'};

async function findSyntaxErrors(paths) {
  await Parser.init();
  const parser = new Parser();
  const invalidPaths = [];
  for (const [extension, grammar] of Object.entries(GRAMMAR_BY_EXTENSION)) {
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
    parser.setLanguage(await Language.load(grammarPath));
    const hasError = path => parser.parse(readFileSync(path, 'utf8')).rootNode.hasError;
    invalidPaths.push(...paths.filter(path => extname(path) === extension && hasError(path)));
  }
  return invalidPaths;
}

findSyntaxErrors(process.argv.slice(2)).then(paths => console.log(JSON.stringify(paths)));
