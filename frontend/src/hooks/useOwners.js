import { useQuery } from '@tanstack/react-query';
import { fetchOwners } from '../services/owners';

/** All the company's owners, by name. For managers. */
export const useOwners = (options) =>
  useQuery({ queryKey: ['owners', 'list'], queryFn: fetchOwners, ...options });
