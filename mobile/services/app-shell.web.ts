/** Stores the web build in the browser, so that it opens with no network. Browsers allow this over HTTPS and on loopback. */
export function keepAppOnDevice(): void {
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/app/service-worker.js').catch(() => {});
}
