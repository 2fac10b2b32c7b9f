import { groupBy, unique } from './collections.js';
import { sumAmounts, totalsOf } from './reportTotals.js';
import { DETAILS } from './schemas/reports.js';

const itemOf = ({ roomId, category, label }) => JSON.stringify([roomId, category, label]);
const memosOf = (lines) =>
  unique(lines?.flatMap(({ memo }) => memo ?? []) ?? [])
    .sort()
    .join('\n');

/**
 * What a correction did to the lines: `{roomId, category, label, before, after, memo?}` for each item whose amount
 * or memo differs. `before` is null for an added item, and `after` for a removed one.
 */
export function changesBetween(oldLines, newLines) {
  const [was, is] = [oldLines, newLines].map((lines) => groupBy(lines, itemOf));
  return unique([...is.keys(), ...was.keys()]).flatMap((item) => {
    const sides = [was.get(item), is.get(item)];
    const [before, after] = sides.map((lines) => (lines ? sumAmounts(lines) : null));
    const [oldMemo, newMemo] = sides.map(memosOf);
    const reworded = sides.every(Boolean) && oldMemo !== newMemo;
    if (before === after && !reworded) return [];
    const [roomId, category, label] = JSON.parse(item);
    return [{ roomId, category, label, before, after, ...(reworded && { memo: newMemo }) }];
  });
}

/** What an owner is told about the step from one revision to the next. */
export function correctionOf(before, after) {
  return {
    reason: after.reason,
    publishedAt: after.publishedAt,
    net: { before: totalsOf(before.lines).net, after: totalsOf(after.lines).net },
    changes: changesBetween(before.lines, after.lines),
    details: DETAILS.filter((field) => before[field] !== after[field]).map((field) => ({
      field,
      before: before[field],
      after: after[field],
    })),
  };
}
