// Builds viewer/ into one page that needs nothing else, since Android's WebView cannot show a PDF by itself.
import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const PDFJS = new URL('./', import.meta.resolve('pdfjs-dist/package.json'));

/** By folder of pdf.js. Without the character maps, Japanese text vanishes with no error. */
const RESOURCES = {
  cmaps:
    /^(Adobe-Japan1|UniJIS|78|83pv|90|Add|EUC|Ext|Hankaku|Hiragana|Katakana|NWP|Roman|WP-|[HV]\.).*bcmap$/,
  standard_fonts: /^Foxit(Dingbats|Symbol)/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

async function readResources() {
  const resources = {};
  for (const [folder, wanted] of Object.entries(RESOURCES))
    for (const name of (await fs.readdir(new URL(folder, PDFJS))).sort())
      if (wanted.test(name))
        resources[name] = await fs.readFile(new URL(`${folder}/${name}`, PDFJS), 'base64');
  return resources;
}

/** pdf.js 5.5 reads a Japanese font that has no descriptor as a Latin one, and draws the wrong characters. */
const readBareJapaneseFonts = {
  name: 'bare-japanese-fonts',
  setup: ({ onLoad }) =>
    onLoad({ filter: /pdf\.worker\.mjs$/ }, async ({ path }) => {
      const source = await fs.readFile(path, 'utf8');
      const contents = source.replace(/(?<=if \(!descriptor\) \{\s+if \(isType3Font)/, ' || composite');
      if (contents === source) throw new Error('pdf.js has changed: see whether it still needs this patch.');
      return { contents };
    }),
};

async function bundle(entry, options) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(`../viewer/${entry}`, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome110', 'safari16.4'],
    ...options,
  });
  return outputFiles[0].text;
}

const allow = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

export default async function generateViewer(output) {
  const style = await bundle('index.css', { loader: { '.svg': 'empty', '.gif': 'empty' } });
  const script = await bundle('index.js', {
    format: 'esm',
    define: { PDF_RESOURCES: JSON.stringify(await readResources()) },
    plugins: [readBareJapaneseFonts],
  });
  const policy = `default-src 'none'; script-src ${allow(script)} 'wasm-unsafe-eval'; style-src ${allow(style)}; font-src data:; base-uri 'none'; form-action 'none'`;
  await fs.writeFile(
    new URL('viewer.html', output),
    `<!doctype html>
<html lang="ja">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${style}</style>
<div id="pages" role="main" tabindex="0"><div class="pdfViewer"></div></div>
<script type="module">${script}</script>
</html>`,
  );
}
