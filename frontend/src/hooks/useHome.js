import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

/** `{unread, pendingRequests, latest}`, which Home and the tab badges share. */
export const useHome = () => useQuery({ queryKey: ['home'], queryFn: () => api.get('/home') });
