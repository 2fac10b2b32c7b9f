import { EXPORT_MIMES } from '#common/reportYear.js';
import { readDirectory } from '../../models/imports.js';

const WRITE = new URL('../../imports/writeTemplate.js', import.meta.url);

/** Resolves to `{fileName, mime, bytes}`: a workbook that names every room, for the manager to fill in. */
export async function makeTemplate(ctx, actor, month, language) {
  const bytes = await ctx.workers.run(WRITE, {
    properties: await readDirectory(ctx, actor),
    month,
    language,
  });
  return { fileName: `${month}.xlsx`, mime: EXPORT_MIMES.xlsx, bytes: Buffer.from(bytes) };
}
