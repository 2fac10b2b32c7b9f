// Checks the texts of the app, the server and the rules they share.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { build } from 'esbuild';

const filesIn = (folder, pattern) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => path.join(folder, name));

/** The app's files are written for Metro, so they are bundled before Node reads them. */
async function load(file) {
  const { outputFiles } = await build({
    entryPoints: [file],
    bundle: true,
    format: 'esm',
    write: false,
    alias: { '#common': './common' },
  });
  return (await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`)).default;
}

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Japanese has one plural form, so `_one` is left out and `_other` stands for the key. */
async function textsOf(files) {
  const entries = (await Promise.all(files.map(load))).flatMap((texts) => flatten(texts));
  return new Map(
    entries.filter(([key]) => !key.endsWith('_one')).map(([key, text]) => [key.replace(/_other$/, ''), text]),
  );
}

const SIDES = {
  app: { source: 'frontend/src', files: (language) => [`frontend/src/locales/${language}/index.js`] },
  server: {
    source: 'backend/app',
    files: (language) => [
      `common/locales/${language}.js`,
      ...filesIn(`backend/locales/${language}`, /\.js$/),
    ],
  },
};

const blanksOf = (text) => [...new Set(text.match(/{{\w+}}/g))].sort().join();

for (const [side, { source, files }] of Object.entries(SIDES)) {
  const [english, japanese] = await Promise.all(['en', 'ja'].map((language) => textsOf(files(language))));

  test(`every ${side} text is in both languages, with the same blanks`, () => {
    const outline = (texts) => [...texts].map(([key, text]) => `${key} ${blanksOf(text)}`).sort();
    assert.deepEqual(outline(japanese), outline(english));
  });

  test(`every ${side} text that the code names exists`, () => {
    const code = filesIn(source, /\.jsx?$/)
      .map((file) => fs.readFileSync(file, 'utf8'))
      .join('\n');
    const named = [
      ...Array.from(code.matchAll(/\bt\(\s*'([\w.]+)'/g), ([, key]) => key),
      ...Array.from(code.matchAll(/new Refusal\(\s*\d+,\s*'(\w+)'/g), ([, key]) => `errors.${key}`),
    ];
    assert.ok(named.length > 20);
    assert.deepEqual(
      named.filter((key) => !english.has(key.replace(/_other$/, ''))),
      [],
    );
  });
}
