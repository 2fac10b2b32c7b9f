import { occupancyOf } from '#common/occupancy.js';

export const sumOccupancy = (properties) => ({
  roomCount: properties.reduce((sum, { roomCount }) => sum + roomCount, 0),
  occupiedCount: properties.reduce((sum, { occupiedCount }) => sum + occupiedCount, 0),
});

/** The percentage always comes with its fraction. */
export function occupancyText(t, { occupiedCount, roomCount }) {
  const occupancy = occupancyOf(occupiedCount, roomCount);
  return t('properties.occupancy', {
    percent: occupancy === null ? '—' : `${occupancy}%`,
    occupiedCount,
    roomCount,
  });
}
