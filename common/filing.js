// Suggests a document's title and folder. The app runs this on a file's name, offline too; the server adds the PDF's text.
import { unique } from './collections.js';
import { FILING_WORDS } from './filingWords.js';
import { MAX_TITLE } from './limits.js';
import { foldText } from './text.js';

/** A document says what it is near its top. Further down it mentions other things. */
const HEADING_LENGTH = 300;

/** 緑ヶ丘, 緑ケ丘 and 緑が丘 are one place. */
const GA = /[ゖけ]/g;
const NUMERALS = '一二三四五六七八九';
const ORDINALS = new RegExp(`第([${NUMERALS}])`, 'g');
const SEPARATORS = /[\s!-/:-@[-`{-~\u200B-\u206F\u2212\u3001-\u3004\u3008-\u3020・ー]/g;

/** Brackets, and what follows "for", qualify a name: 見積書（契約書添付）, Quote for lease agreement. */
const ASIDES = /\([^)]*\)|[\s_-]for[\s_-].*/gi;

/** One spelling for each character, with a space for each separator and between the words of camelCase. */
const plainOf = (text) =>
  foldText(text.normalize('NFKC').replace(/([a-z])(?=[A-Z])/g, '$1 '))
    .replace(GA, 'が')
    .replace(ORDINALS, (_, numeral) => `第${NUMERALS.indexOf(numeral) + 1}`)
    .replace(SEPARATORS, ' ');

const edgeOf = (character) => (/[a-z]/.test(character) ? '[a-z]' : /\d/.test(character) && '\\d');

/** Matches `phrase` however it is spaced, but not inside a longer Latin word or number. */
function patternOf(phrase, ending = '') {
  const characters = [...plainOf(phrase).replaceAll(' ', '')];
  const [first, last] = [edgeOf(characters[0]), edgeOf(characters.at(-1))];
  return [first && `(?<!${first})`, characters.join(' *'), ending, last && `(?!${last})`]
    .filter(Boolean)
    .join('');
}

/** Where each entry's `pattern` is found, leaving out what lies inside a longer find. */
function findAll(plain, entries) {
  const found = entries.flatMap((entry) =>
    [...plain.matchAll(entry.pattern)].map((match) => ({
      ...entry,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
  const covers = (a, b) => a.start <= b.start && a.end >= b.end && a.end - a.start > b.end - b.start;
  return found.filter((hit) => !found.some((other) => covers(other, hit))).sort((a, b) => a.start - b.start);
}

const KEYWORDS = Object.entries(FILING_WORDS).flatMap(([docType, kinds]) =>
  Object.entries(kinds).flatMap(([kind, words]) =>
    words.split(',').map((word) => ({
      docType,
      isName: kind === 'names',
      pattern: new RegExp(patternOf(word, /[a-z]$/.test(word) ? 's?' : ''), 'g'),
    })),
  ),
);

/** さくらハイツ2月分 is not about さくらハイツ2. */
const NOT_A_COUNT = '(?!(?<=\\d)(?:[年月日階]|号室|f(?![a-z])))';

// 第2さくらハイツ, さくらハイツ第2 and さくらハイツII are other buildings than さくらハイツ. The 第2 of 第2回点検 names none.
const SISTER_BEFORE = /第[\d十]+ ?$/;
const SISTER_AFTER =
  /^ ?(?:(?:ii+|iv|annex)(?![a-z])|あねっくす|[別新]館|[\d一二三四五六七八九十壱弐参]+[号番]館|第[\d十]+(?![\d十回期次版種駐半]|四半))/;

// さくらハイツ2 is how さくらハイツⅡ gets typed. The 2 of さくらハイツ2階 counts something else.
const SISTER_DIGIT = /^[2-9](?![\da-z年月日階号回期件台室戸]|部屋|[かが箇][月所])/;

// A second building goes by its suffix alone: さくらハイツⅠ・Ⅱ, サンハイツA棟・B棟. This reads from the name's last character.
const AND_SISTER = /^(?:. ?[i1] (?:ii|2)(?![\da-z年月日階号])|([棟館]) ?.[号番]?\1)/;

function findProperties(plain, properties) {
  const entries = properties
    .filter(({ name }) => plainOf(name).trim())
    .map((property) => ({ property, pattern: new RegExp(patternOf(property.name) + NOT_A_COUNT, 'g') }));
  return findAll(plain, entries).map((mention) => ({
    ...mention,
    isSister:
      SISTER_BEFORE.test(plain.slice(0, mention.start)) ||
      [SISTER_AFTER, SISTER_DIGIT].some((sister) => sister.test(plain.slice(mention.end))) ||
      AND_SISTER.test(plain.slice(mention.end - 1)),
  }));
}

/** A wrong property is worse than none, so only one that stands alone is suggested, and never an archived one. */
function onlyProperty(mentions) {
  const places = unique(mentions.map(({ start }) => start));
  const current = mentions.filter(({ property, isSister }) => !property.archivedAt && !isSister);
  const ids = unique(current.map(({ property }) => property.id));
  return ids.length === 1 && current.length === places.length ? ids[0] : null;
}

/** The words of a property's name say nothing about the type. */
const findKeywords = (plain, properties) =>
  findAll(
    findProperties(plain, properties).reduce(
      (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
      plain,
    ),
    KEYWORDS,
  );

const namesAmong = (keywords) => keywords.filter(({ isName }) => isName);

/** In both languages the last noun is the one that counts: 点検見積書, lease application. */
function typeOfTitle(title, properties) {
  const [main, all] = [title.normalize('NFKC').replace(ASIDES, ' '), title].map((text) =>
    findKeywords(plainOf(text), properties),
  );
  return [namesAmong(main), namesAmong(all), main, all].find((hits) => hits.length > 0)?.at(-1).docType;
}

function typeOfText(plain, properties) {
  const keywords = findKeywords(plain.slice(0, HEADING_LENGTH), properties);
  return (namesAmong(keywords)[0] ?? keywords[0])?.docType;
}

/** A name saved from a web address keeps its escapes. */
function unescaped(fileName) {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}

export function titleOf(fileName) {
  const name = unescaped(fileName)
    .normalize('NFC')
    .replace(/[\0\r\n\t]/g, ' ')
    .trim();
  const title = name.replace(/(\.(pdf|jpe?g|png))+$/i, '').trim() || name;
  return title.slice(0, MAX_TITLE).replace(/[\uD800-\uDBFF]$/, '');
}

/**
 * `{title, propertyId, docType}` for a file, given its owner's `properties`. `text`, the start of what the file
 * says, settles whatever the name leaves open. `open` is true if the text could still tell more.
 */
export function suggestFiling(fileName, properties, text = '') {
  const title = titleOf(fileName);
  const plainText = plainOf(text);
  const named = findProperties(plainOf(title), properties);
  const docType = typeOfTitle(title, properties);
  return {
    title,
    propertyId: onlyProperty(named.length > 0 ? named : findProperties(plainText, properties)),
    docType: docType ?? typeOfText(plainText, properties) ?? 'other',
    open: !docType || (named.length === 0 && properties.length > 0),
  };
}
