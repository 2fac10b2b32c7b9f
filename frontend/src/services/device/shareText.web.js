export const SHARES_BY_COPYING = true;

export const shareText = async (text) => navigator.clipboard.writeText(text);
