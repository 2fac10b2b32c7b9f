import { useQuery } from '@tanstack/react-query';
import { fetchColleagues, fetchOwner, fetchOwners } from '../services/owners';

/** All the company's owners, by name. For managers. */
export const useOwners = (options) =>
  useQuery({ queryKey: ['owners', 'list'], queryFn: fetchOwners, ...options });

export const useOwner = (id) =>
  useQuery({ queryKey: ['owners', 'detail', id], queryFn: () => fetchOwner(id) });

export const useColleagues = () => useQuery({ queryKey: ['colleagues'], queryFn: fetchColleagues });
