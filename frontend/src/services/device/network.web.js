// In Chromium, NetInfo listens to the connection's type and not to the online and offline events.
export function watchNetwork(listener) {
  const controller = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: controller.signal });
  report();
  return () => controller.abort();
}
