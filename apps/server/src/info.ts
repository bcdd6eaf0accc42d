import { routes } from '@orienteering/core';
import { storesOn } from './billing/stores.ts';
import { describeDemo } from './demo/event.ts';
import { mount, type Area } from './http/mount.ts';
import { offersMagicLinks } from './magicLinks/routes.ts';

export const serveInfo: Area = (app, { db, settings }) => {
  mount(app, routes.getServerInfo, async () => ({
    publicUrl: settings.publicUrl,
    demo: settings.demo ? await describeDemo(db) : null,
    baseLayer: null,
    magicLinks: offersMagicLinks(settings),
    strava: settings.strava !== null,
    stores: storesOn(settings),
  }));
};
