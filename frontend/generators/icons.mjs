// The whole icon font is 595 KB compressed, so the web build gets only the icons that the source names.
import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const PACKAGE = '@react-native-vector-icons/material-design-icons';
const SOURCE = new URL('../src/', import.meta.url);

export default async function generateIcons(output) {
  const glyphs = require(`${PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
  const files = (await fs.readdir(SOURCE, { recursive: true })).filter((name) => /\.jsx?$/.test(name)).sort();
  const source = (await Promise.all(files.map((name) => fs.readFile(new URL(name, SOURCE), 'utf8')))).join(
    '',
  );
  const names = source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g).filter((word) => Object.hasOwn(glyphs, word));
  const used = Object.fromEntries(names.map((name) => [name, glyphs[name]]));

  const font = await fs.readFile(require.resolve(`${PACKAGE}/fonts/MaterialDesignIcons.ttf`));
  await fs.writeFile(
    new URL('icons.ttf', output),
    await subsetFont(font, String.fromCodePoint(...Object.values(used))),
  );
  await fs.writeFile(new URL('icons.json', output), JSON.stringify(used));
}
