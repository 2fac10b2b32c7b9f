// A subtotal need not say that it is one. A pivot table, for one, puts it on the property's own row above the rooms.
import { groupBy } from '#common/collections.js';
import { sumAmounts } from '#common/reportTotals.js';
import { isWholeBuilding, itemKeyOf } from './words.js';

const inRoom = ({ room }) => Boolean(room) && !isWholeBuilding(room);

/** Rows of one item, property and month. Words between rows may be the title of another. */
function groupsOf(rows) {
  // Most rows are rents, which need no grouping if every one of them has a room.
  const items = new Set(rows.filter((row) => !inRoom(row)).map(({ item }) => itemKeyOf(item)));
  let block = 0;
  const groups = groupBy(rows, ({ hasAmounts, total, property, code, room, month, item }) => {
    if (!hasAmounts && !room) block += 1;
    const key = itemKeyOf(item);
    return hasAmounts && !total && items.has(key) && [block, property, code, month, key].join('\n');
  });
  groups.delete(false);
  return [...groups.values()];
}

/** The rows without a room whose figures repeat those of the rooms. `figuresOf(row)` gives `[{column, amount}]`. */
export function findSumsOfRooms(rows, figuresOf) {
  const nonZeroOf = (row) => figuresOf(row).filter(({ amount }) => amount !== 0);
  const found = groupsOf(rows).flatMap((group) => {
    const roomless = group.filter((row) => !inRoom(row));
    if (roomless.length === 0 || roomless.length === group.length) return [];
    const columns = groupBy(group.filter(inRoom).flatMap(nonZeroOf), ({ column }) => column);
    const sums = new Map([...columns].map(([column, figures]) => [column, sumAmounts(figures)]));
    return roomless.filter((row) => {
      const figures = nonZeroOf(row);
      const repeated = figures.filter(({ column, amount }) => sums.get(column) === amount);
      // One room and the building can well have the same bill, so that alone is no sign.
      if (repeated.some(({ column }) => columns.get(column).length > 1)) return true;
      return !row.item && repeated.length > 0 && repeated.length === figures.length;
    });
  });
  return new Set(found);
}
