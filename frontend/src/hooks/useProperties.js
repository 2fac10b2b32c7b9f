import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { fetchProperties, fetchProperty, fetchRoom, searchProperties } from '../services/properties';
import { usePagedQuery } from './usePagedQuery';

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
export const useProperty = (id, options) =>
  useQuery({
    queryKey: ['properties', 'detail', id],
    queryFn: () => fetchProperty(id),
    enabled: Boolean(id),
    ...options,
  });

/** A room that was never opened still shows offline, from its property's record. */
export function useRoom(id) {
  const queryClient = useQueryClient();
  const fromProperty = () =>
    queryClient
      .getQueriesData({ queryKey: ['properties', 'detail'] })
      .flatMap(([, property]) => property?.rooms ?? [])
      .find((room) => room.id === id);
  return useQuery({
    queryKey: ['properties', 'room', id],
    queryFn: () => fetchRoom(id),
    enabled: Boolean(id),
    initialData: fromProperty,
    initialDataUpdatedAt: 0,
  });
}

/** The whole company's properties, a page at a time. */
export const usePropertySearch = (q) =>
  usePagedQuery({
    queryKey: ['properties', 'search', q],
    fetchPage: (cursor) => searchProperties({ q, cursor }),
    placeholderData: keepPreviousData,
    ...(q && TRANSIENT),
  });
