import { routes } from '@orienteering/core';
import { mount, type Area } from './http/mount.ts';

export const serveInfo: Area = (app, { settings }) => {
  mount(app, routes.getServerInfo, async () => ({
    publicUrl: settings.publicUrl,
    demo: null,
    baseLayer: null,
    magicLinks: false,
    strava: false,
    stores: [],
  }));
};
