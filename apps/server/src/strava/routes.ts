import { ACKNOWLEDGED, routes } from '@orienteering/core';
import { loadUser } from '../account/users.ts';
import { countAttempt, QUARTER_HOUR_MS } from '../auth/attempts.ts';
import { mount, type Area } from '../http/mount.ts';
import { stravaSettings } from './client.ts';
import { acceptConsent, beginConsent, serveReturns } from './consent.ts';
import { createLink, revokeLink } from './links.ts';
import { advanceUpload } from './upload.ts';

/** All users share Strava's allowance, so none may use it up. */
const CALLS = { name: 'strava', most: 40, periodMs: QUARTER_HOUR_MS };

export const serveStrava: Area = (app, context) => {
  serveReturns(app);

  mount(app, routes.connectStrava, async ({ body, caller }) => ({
    url: await beginConsent(context, caller.id, body.client),
  }));

  mount(app, routes.linkStrava, async ({ body, caller }) => {
    stravaSettings(context);
    await countAttempt(context, CALLS, caller.id);
    await acceptConsent(context, caller.id, body);
    await createLink(context, caller.id, body.code);
    return loadUser(context.db, caller.id, context.now());
  });

  mount(app, routes.uploadToStrava, async ({ body, caller }) => {
    stravaSettings(context);
    await countAttempt(context, CALLS, caller.id);
    return { activityId: await advanceUpload(context, caller.id, body.participantId) };
  });

  mount(app, routes.disconnectStrava, async ({ caller }) => {
    await revokeLink(context, caller.id);
    return ACKNOWLEDGED;
  });
};
