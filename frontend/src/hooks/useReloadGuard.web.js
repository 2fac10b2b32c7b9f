import { useEffect } from 'react';

/** While there is `unsaved` work, has the browser ask before the page reloads or closes. */
export function useReloadGuard(unsaved) {
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
