/** The `{property?, room?}` that a scope names. Anything unknown, such as a deleted room, widens the scope. */
export function resolveScope(properties, { propertyId, roomId }) {
  const property = properties.find(({ id, rooms }) =>
    propertyId ? id === propertyId : rooms.some((room) => room.id === roomId),
  );
  const room = property?.rooms.find(({ id }) => id === roomId);
  return { property, room, propertyId: property?.id, roomId: room?.id };
}

export const scopeName = (t, { property, room }) =>
  property ? [property.name, room?.label].filter(Boolean).join(' ') : t('terms.allProperties');

export const roomName = (t, { rooms }, roomId) =>
  rooms.find(({ id }) => id === roomId)?.label ?? t('terms.wholeBuilding');
