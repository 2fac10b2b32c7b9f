// As shares of the font size, in BIZ UDPGothic. Its digits are a third wider than those of the systems' fonts.
const SHARES = [
  [/[\d¥+]/, 0.78],
  [/[ ,.]/, 0.33],
  [/[!-~]/, 0.62],
];

const shareOf = (letter) => SHARES.find(([kind]) => kind.test(letter))?.[1] ?? 1;

/** Roughly how wide a text is on one line, known before it is laid out. A Japanese letter is as wide as it is high. */
export const widthOfText = (text, size) => [...text].reduce((sum, letter) => sum + shareOf(letter), 0) * size;
