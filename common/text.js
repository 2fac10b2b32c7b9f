import { unique } from './collections.js';
import { groupDigits } from './yen.js';

const KATAKANA_TO_HIRAGANA = 0x60;

/** Names keep old forms that few people can type. */
const SAME_KANJI = {
  髙: '高',
  﨑: '崎',
  嵜: '崎',
  濵: '浜',
  濱: '浜',
  邊: '辺',
  邉: '辺',
  澤: '沢',
  齋: '斎',
  櫻: '桜',
  莊: '荘',
  德: '徳',
  廣: '広',
};
const VARIANTS = new RegExp(`[${Object.keys(SAME_KANJI).join('')}]`, 'g');

/** One width, one case, and hiragana for katakana. Names that agree in this form are the same name. */
export const foldSpelling = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));

/** The form in which text is searched. It also has everyday kanji, so names that agree in it are only alike. */
export const foldText = (text) => foldSpelling(text).replace(VARIANTS, (kanji) => SAME_KANJI[kanji]);

/** What a record is searched in. Spaces are dropped, so 佐藤花子 finds 佐藤 花子. */
export const searchTextOf = (...parts) =>
  parts.map((part) => foldText(part ?? '').replace(/\s/g, '')).join('\n');

export const searchWords = (query = '') => foldText(query).split(/\s+/).filter(Boolean);

/** The ways in which a search word may be written: 176000 is also 176,000, and the reverse. */
export function formsOf(word) {
  const plain = word.replace(/(?<=\d),(?=\d{3})/g, '');
  return unique([word, plain, plain.replace(/\d+/g, groupDigits)]);
}

export const matchesSearch = (searchText, query) =>
  searchWords(query).every((word) => formsOf(word).some((form) => searchText.includes(form)));

/** Ordering these keys by code unit sorts names naturally: 101, 102, 1001. */
export const sortKeyOf = (name) => foldText(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

export const compareText = (a, b) => Number(a > b) - Number(a < b);
export const compareNames = (a, b) => compareText(sortKeyOf(a), sortKeyOf(b));

/** True for nothing, or only white space (U+3000 included) and zero-width characters. */
export const isBlank = (text) => /^[\s\u200B-\u200D\u2060]*$/.test(text ?? '');
