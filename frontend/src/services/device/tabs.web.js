/** Runs `work` while no other tab runs work of the same name. */
export const exclusively = (name, work) => navigator.locks.request(name, work);

/** Calls `listener` when another tab changes a stored key that begins with `prefix`. Returns a function that stops it. */
export function watchOtherTabs(prefix, listener) {
  const onStorage = ({ key }) => (key === null || key.startsWith(prefix)) && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
