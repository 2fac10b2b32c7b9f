import { useCallback, useEffect, useMemo, useState } from 'react';
import { useUser } from '../contexts/SessionContext';
import { userStorage } from '../services/device/storage';

/** State that survives leaving the screen and restarting: `[value, setValue, loaded]`. Null or '' removes it. */
export function useDraft(key, initial = '') {
  const { id } = useUser();
  const storage = useMemo(() => userStorage(id, 'drafts'), [id]);
  const [draft, setDraft] = useState({});

  useEffect(() => {
    storage
      .read(key)
      .then((value) => setDraft((current) => (current.key === key ? current : { key, value })));
  }, [storage, key]);

  const setValue = useCallback(
    (value) => {
      setDraft({ key, value });
      // With storage full the text is still on screen, and sending it makes room.
      (value ? storage.write(key, value) : storage.remove(key)).catch(() => {});
    },
    [storage, key],
  );

  const loaded = draft.key === key;
  return [(loaded ? draft.value : null) ?? initial, setValue, loaded];
}
