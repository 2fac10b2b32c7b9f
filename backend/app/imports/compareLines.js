import { groupBy } from '#common/collections.js';

const figureOf = ({ roomId, category, amount }) => `${roomId} ${category} ${amount}`;

/**
 * Pairs a file's lines with those of a saved report, each at most once. `added` are new, and `removed` are not in
 * the file. `merged` are the file's lines, keeping what was entered by hand on their pairs.
 */
export function compareLines(incoming, saved) {
  const unpaired = groupBy(saved, figureOf);
  const pairs = new Map();
  // A line entered by hand may have no label, so it pairs with a labelled one once the exact pairs are made.
  for (const fits of [(a, b) => a.label === b.label, (a, b) => !a.label || !b.label])
    for (const line of incoming) {
      const candidates = (!pairs.has(line) && unpaired.get(figureOf(line))) || [];
      const index = candidates.findIndex((candidate) => fits(line, candidate));
      if (index >= 0) pairs.set(line, candidates.splice(index, 1)[0]);
    }

  const paired = new Set(pairs.values());
  const merge = (line, { label, memo, requestId } = {}) => ({
    ...line,
    label: line.label ?? label ?? null,
    memo: line.memo ?? memo ?? null,
    requestId,
  });
  return {
    added: incoming.filter((line) => !pairs.has(line)),
    removed: saved.filter((line) => !paired.has(line)),
    merged: incoming.map((line) => merge(line, pairs.get(line))),
  };
}
