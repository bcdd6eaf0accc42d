import { routes } from '@orienteering/core';
import { storesOn } from './billing/stores.ts';
import { describeDemo } from './demo/event.ts';
import { mount, type Area } from './http/mount.ts';
import { offersMagicLinks } from './magicLinks/routes.ts';
import { describeBaseLayer } from './maps/base/baseLayer.ts';

export const serveInfo: Area = async (app, { db, settings }) => {
  const baseLayer = await describeBaseLayer(settings);
  mount(app, routes.getServerInfo, async () => ({
    publicUrl: settings.publicUrl,
    demo: settings.demo ? await describeDemo(db) : null,
    baseLayer,
    magicLinks: offersMagicLinks(settings),
    strava: settings.strava !== null,
    stores: storesOn(settings),
  }));
};
