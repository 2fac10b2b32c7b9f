import { foldText, formsOf, searchWords } from './text.js';

/** A character with the voicing marks that fold into it, as in ｶﾞ. */
const CHARACTER = /.[\u3099\u309A\uFF9E\uFF9F]?/gsu;

/** Cuts `text`, unchanged, into `{text, matches}` parts, by where a search for `query` finds its words. */
export function splitByMatches(text, query) {
  const words = searchWords(query).flatMap(formsOf);
  if (words.length === 0) return [{ text, matches: false }];

  let folded = '';
  const characters = (text.match(CHARACTER) ?? []).map((character) => {
    const start = folded.length;
    folded += foldText(character).trim();
    return { character, start, end: folded.length };
  });

  const spans = [];
  for (const word of words)
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1))
      spans.push([at, at + word.length]);

  const parts = [];
  for (const { character, start, end } of characters) {
    const matches = spans.some(([from, to]) => start < to && end > from);
    if (parts.at(-1)?.matches === matches) parts.at(-1).text += character;
    else parts.push({ text: character, matches });
  }
  return parts;
}
