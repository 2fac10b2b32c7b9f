/** Installs the service worker, which only an exported build has. A browser that refuses it still works online. */
export function prepareOfflineStart() {
  if (!__DEV__) navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => {});
}
