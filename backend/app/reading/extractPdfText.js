// Runs in a worker thread.
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

// Without its character maps, pdf.js reads Japanese text as nothing.
const CMAPS = fileURLToPath(new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json')));

/** Japanese is spaced for looks (御 見 積 書) and wraps mid-word, so a space is kept only beside Latin text or digits. */
const tidy = (text) =>
  text
    .toWellFormed()
    .normalize('NFKC')
    .replace(/[\s\0]+/g, ' ')
    .replace(/(?<=[^ -~]) (?=[^ -~])/g, '')
    .trim();

export default async function extractPdfText({ path, maxPages, maxLength }) {
  const loading = getDocument({
    data: new Uint8Array(await fs.readFile(path)),
    cMapUrl: CMAPS,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise;
    let text = '';
    for (let number = 1; number <= Math.min(pdf.numPages, maxPages) && text.length < maxLength; number += 1) {
      const { items } = await (await pdf.getPage(number)).getTextContent();
      text += `${items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('')}\n`;
    }
    return tidy(text.slice(0, maxLength));
  } finally {
    await loading.destroy();
  }
}
