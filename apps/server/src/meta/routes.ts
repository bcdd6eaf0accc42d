import { ACKNOWLEDGED, routes } from '@orienteering/core';
import { sql } from 'kysely';
import { storesOn } from '../billing/stores.ts';
import { describeDemo } from '../demo/event.ts';
import { mount, type Area } from '../http/mount.ts';
import { offersMagicLinks } from '../magicLinks/routes.ts';
import { describeBaseLayer } from '../maps/base/baseLayer.ts';

export const serveMeta: Area = async (app, { db, settings }) => {
  const baseLayer = await describeBaseLayer(settings);

  mount(app, routes.getHealth, async () => {
    await sql`select 1`.execute(db);
    return ACKNOWLEDGED;
  });

  mount(app, routes.getServerInfo, async () => ({
    publicUrl: settings.publicUrl,
    demo: settings.demo ? await describeDemo(db) : null,
    baseLayer,
    magicLinks: offersMagicLinks(settings),
    strava: settings.strava !== null,
    stores: storesOn(settings),
  }));

  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
};
