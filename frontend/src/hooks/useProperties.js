import { useQuery } from '@tanstack/react-query';
import { fetchProperties, fetchProperty, fetchRoom } from '../services/properties';

const current = (properties) => properties.filter(({ archivedAt }) => !archivedAt);

/** One owner's properties. An owner leaves out `ownerId`; a manager who does gets the whole company's. */
export const useProperties = ({ ownerId, includeArchived = false, enabled } = {}) =>
  useQuery({
    queryKey: ['properties', 'list', ownerId ?? null],
    queryFn: () => fetchProperties({ ownerId, includeArchived: true }),
    select: includeArchived ? undefined : current,
    enabled,
  });

/** With `rooms`, each with its active `contract`. */
export const useProperty = (id) =>
  useQuery({
    queryKey: ['properties', 'detail', id],
    queryFn: () => fetchProperty(id),
    enabled: Boolean(id),
  });

export const useRoom = (id) =>
  useQuery({ queryKey: ['properties', 'room', id], queryFn: () => fetchRoom(id), enabled: Boolean(id) });
