import { LRUCache } from 'lru-cache';

/** A statement repeats a few thousand words over all its rows, so each is worked out once. */
export function memoized(ofText) {
  const results = new LRUCache({ max: 20_000 });
  return (text) => {
    if (!results.has(text)) results.set(text, ofText(text));
    return results.get(text);
  };
}
