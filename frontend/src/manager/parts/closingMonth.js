import { shiftMonth, tokyoMonth } from '#common/calendar.js';
import { month } from '#common/schemas/fields.js';

/** The month that a link names, or else last month, which is the one that an office is closing. */
export const closingMonth = (named) => month.catch(shiftMonth(tokyoMonth(), -1)).parse(named);
