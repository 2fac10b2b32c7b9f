import { readLines } from '../../models/reportWrites.js';
import { findVisible } from '../../models/visibility.js';
import { reportRecord } from '../../resources/reportRecord.js';

export async function readReport(ctx, actor, id) {
  const report = await findVisible(ctx, actor, 'reports', id);
  return reportRecord(report, await readLines(ctx, report));
}
