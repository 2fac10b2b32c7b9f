/** A whole percentage, or null for a property with no rooms. */
export const occupancyOf = (occupiedCount, roomCount) =>
  roomCount === 0 ? null : Math.round((occupiedCount * 100) / roomCount);
