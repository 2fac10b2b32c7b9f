/* global FIRST_SCREEN_FILES */
// Lets the web build start with no network. It answers only for the build's own files: replies from the API and
// users' files belong to one user, and are kept by the app, which wipes them at sign-out.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

const A_FILE = /^[^?]*\.\w+(\?|$)/;

self.skipWaiting();
clientsClaim();

precacheAndRoute(FIRST_SCREEN_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('index.html'), { allowlist: [/^\/app\//], denylist: [A_FILE] }),
);

// The Japanese fonts and the PDF viewer are megabytes each, so they are kept once they have been asked for.
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/app/assets/'),
  new CacheFirst({ cacheName: 'assets', plugins: [new ExpirationPlugin({ maxEntries: 8 })] }),
);
