const NARROW = /[ -~¥]/g;
const NARROW_SHARE = 0.62;

/** Roughly how wide a text is on one line, known before it is laid out. A Japanese letter is as wide as it is high. */
export const widthOfText = (text, size) =>
  (text.length - (text.match(NARROW)?.length ?? 0) * (1 - NARROW_SHARE)) * size;
