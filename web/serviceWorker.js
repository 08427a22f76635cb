import {clientsClaim} from 'workbox-core';
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

// It holds the build's own files, which the build names here, and passes on all other requests.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL(self.PAGE), {
    allowlist: [/^\/app($|[/?])/],
  }),
);
clientsClaim();

self.addEventListener('message', ({data}) => {
  if (data === 'takeOver') self.skipWaiting();
});

async function showApp() {
  const [tab] = await self.clients.matchAll({type: 'window'});
  await (tab ? tab.focus() : self.clients.openWindow('/app'));
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(showApp());
});
