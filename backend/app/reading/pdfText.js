const EXTRACT = new URL('./extractPdfText.js', import.meta.url);

/** The text of a stored PDF, in NFKC. One that is scanned, locked, broken or too costly to read has none. */
export const readPdfText = (ctx, { storageKey }, { timeout, ...limits }) =>
  ctx.workers.run(EXTRACT, { path: ctx.files.pathOf(storageKey), ...limits }, { timeout }).catch((error) => {
    ctx.log.info({ storageKey, reason: error.message }, 'A PDF has no readable text');
    return '';
  });
