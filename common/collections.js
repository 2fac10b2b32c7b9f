/** A Map from each key to its items, in their order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexBy = (items, keyOf = (item) => item.id) =>
  new Map(items.map((item) => [keyOf(item), item]));

export const idsOf = (items) => items.map(({ id }) => id);

export const unique = (items) => [...new Set(items)];

export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export function pick(record, keys) {
  const picked = {};
  for (const key of keys) picked[key] = record[key];
  return picked;
}

export const mapValues = (record, toValue) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, toValue(value)]));
