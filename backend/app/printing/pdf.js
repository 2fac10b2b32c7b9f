const DRAW = new URL('./drawPdf.js', import.meta.url);

/**
 * Resolves to the bytes of an A4 document, drawn off the main thread. `blocks` are, in order:
 * `{heading}`, `{text}`, `{facts: [[label, value]]}` and
 * `{columns: [{title, width?, right?}], rows: [{cells, bold?}]}`.
 */
export const renderPdf = async (ctx, { title, blocks, landscape = false }) =>
  Buffer.from(await ctx.workers.run(DRAW, { title, blocks, landscape }));
