import { clientsClaim } from 'workbox-core';
import { getCacheKeyForURL, matchPrecache, precache, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of the build, filled in by scripts/buildWeb.ts. Nothing else is ever cached here. */
declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

/** With one bar of signal, a request neither answers nor fails. */
const PATIENCE_MS = 4000;

/** The server goes first, so that a new release shows at the next load. */
async function openPage({ request, url }: { request: Request; url: URL }): Promise<Response> {
  const fromServer = fetch(request);
  const saved = await matchPrecache('/index.html');
  if (!saved) return fromServer;
  const candidates = [fromServer.then((reply) => (reply.status >= 502 ? saved : reply))];
  // A sign-in link or Strava's return carries a query, and only the server can act on it.
  if (!url.search) candidates.push(new Promise((done) => setTimeout(done, PATIENCE_MS, saved)));
  return Promise.race(candidates).catch(() => saved);
}

precache(APP_FILES);
registerRoute(new NavigationRoute(openPage));
// By address alone. Workbox's own route heeds the server's `Vary`, and so finds nothing.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && !!getCacheKeyForURL(url.pathname),
  async ({ request, url }) => (await matchPrecache(url.pathname)) ?? fetch(request),
);
void self.skipWaiting();
clientsClaim();
