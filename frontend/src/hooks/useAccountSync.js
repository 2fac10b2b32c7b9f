import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { TRANSIENT } from '../config/queryClient';
import { usePreferences } from '../contexts/PreferencesContext';
import { useSession } from '../contexts/SessionContext';
import { changeMe, fetchMe } from '../services/accounts';

/** Keeps the session's user equal to the server's, and tells the server which language to write mail in. */
export function useAccountSync() {
  const { setUser } = useSession();
  const { language } = usePreferences();
  const { data } = useQuery({
    queryKey: ['me', language],
    async queryFn() {
      const user = await fetchMe();
      return user.language === language ? user : changeMe({ language });
    },
    ...TRANSIENT,
    gcTime: 0,
  });
  useEffect(() => {
    if (data) setUser(data);
  }, [data, setUser]);
}
