import { ACKNOWLEDGED, ApiError, requireFreshLink, routes } from '@orienteering/core';
import { countAttempt, QUARTER_HOUR_MS } from '../auth/attempts.ts';
import { hashPassword } from '../auth/passwords.ts';
import { transact } from '../db/transact.ts';
import { mount, type Area } from '../http/mount.ts';
import type { Settings } from '../settings.ts';
import { createLink, redeemLink } from './links.ts';
import { mailLink } from './mail.ts';

const LINKS_TO_MAILBOX = { name: 'link to', most: 5, periodMs: QUARTER_HOUR_MS };
/** A whole event may sign in from behind one network address. */
const LINKS_FROM_NETWORK = { name: 'link from', most: 2500, periodMs: 24 * 3_600_000 };

export function offersMagicLinks({ demo, magicLinks }: Settings): boolean {
  return demo || magicLinks !== null;
}

export const serveMagicLinks: Area = (app, context) => {
  const { db, settings } = context;

  mount(app, routes.sendMagicLink, async ({ body: { email }, request }) => {
    if (!offersMagicLinks(settings)) {
      throw new ApiError('not_configured', 'This server sends no mail. Sign in with a password.');
    }
    await countAttempt(context, LINKS_TO_MAILBOX, email);
    await countAttempt(context, LINKS_FROM_NETWORK, request.ip);
    const link = await createLink(context, email);
    if (settings.demo) console.log(`Sign-in link for ${email}: ${link}`);
    if (settings.magicLinks) await mailLink(settings.magicLinks, { email, link }, request.log);
    return ACKNOWLEDGED;
  });

  mount(app, routes.redeemMagicLink, ({ body, caller }) => redeemLink(context, body, caller?.id));

  mount(app, routes.setPassword, async ({ body, caller: { id, token } }) => {
    requireFreshLink(token, context.now());
    const password_hash = await hashPassword(body.password);
    await transact(db, async (tx) => {
      await tx.updateTable('users').set({ password_hash }).where('id', '=', id).execute();
      await tx
        .deleteFrom('tokens')
        .where('user_id', '=', id)
        .where('hash', '!=', token.hash)
        .execute();
    });
    return ACKNOWLEDGED;
  });
};
