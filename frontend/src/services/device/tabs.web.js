/** Runs `work` while no other tab runs work of the same name. Over plain HTTP, as in the demo, there are no locks. */
export const exclusively = (name, work) => navigator.locks?.request(name, work) ?? work();

/** Calls `listener` when another tab changes a stored key that begins with `prefix`. Returns a function that stops it. */
export function watchOtherTabs(prefix, listener) {
  const onStorage = ({ key }) => (key === null || key.startsWith(prefix)) && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
