import { useQuery } from '@tanstack/react-query';
import { useUser } from '../contexts/SessionContext';
import { fetchColleagues, fetchOwner, fetchOwners } from '../services/owners';

/** All the company's owners, by name. For managers. */
export const useOwners = (options) =>
  useQuery({ queryKey: ['owners', 'list'], queryFn: fetchOwners, ...options });

/** An owner's name, for a manager who is looking at that owner's records. */
export function useOwnerName(ownerId) {
  const { data } = useOwners({ enabled: useUser().role === 'manager' });
  return data?.find(({ id }) => id === ownerId)?.displayName;
}

export const useOwner = (id) =>
  useQuery({ queryKey: ['owners', 'detail', id], queryFn: () => fetchOwner(id) });

export const useColleagues = () => useQuery({ queryKey: ['colleagues'], queryFn: fetchColleagues });
