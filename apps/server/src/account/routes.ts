import { ACKNOWLEDGED, routes, wrongPassword, type Session } from '@orienteering/core';
import {
  countAttempt,
  limitFailures,
  QUARTER_HOUR_MS,
  type AttemptLimit,
} from '../auth/attempts.ts';
import { hashPassword, isRightPassword } from '../auth/passwords.ts';
import type { Context } from '../context.ts';
import { transact } from '../db/transact.ts';
import { mount, type Area } from '../http/mount.ts';
import { reviseRunsOf } from '../runs/store.ts';
import { deleteAccount } from './deletion.ts';
import { createUser, loadUser, lockUser, openSession } from './users.ts';

export const WRONG_PASSWORDS_PER_EMAIL: AttemptLimit = {
  name: 'sign-in',
  most: 10,
  periodMs: QUARTER_HOUR_MS,
};
// These two leave room for 2,000 runners, and their typing mistakes, behind one address.
export const WRONG_PASSWORDS_PER_CLIENT: AttemptLimit = {
  name: 'sign-in-client',
  most: 3000,
  periodMs: QUARTER_HOUR_MS,
};
export const SIGN_UPS_PER_CLIENT: AttemptLimit = {
  name: 'sign-up',
  most: 3000,
  periodMs: QUARTER_HOUR_MS,
};

async function signIn({ db, now }: Context, email: string, password: string): Promise<Session> {
  const withEmail = (from: typeof db) =>
    from.selectFrom('users').select(['id', 'password_hash']).where('email', '=', email);
  const user = await withEmail(db).executeTakeFirst();
  if (!(await isRightPassword(user?.password_hash ?? null, password))) throw wrongPassword();

  return transact(db, async (tx) => {
    // A password that was revoked while it was being checked must not leave a token behind.
    await lockUser(tx, user!.id, now());
    const current = await withEmail(tx).executeTakeFirst();
    if (current?.password_hash !== user!.password_hash) throw wrongPassword();
    return openSession(tx, user!.id, 'password', now());
  });
}

export const serveAccount: Area = (app, context) => {
  const { db, now } = context;

  mount(app, routes.signUp, async ({ body, request }) => {
    await countAttempt(context, SIGN_UPS_PER_CLIENT, request.ip);
    const user = {
      email: body.email,
      display_name: body.displayName,
      password_hash: await hashPassword(body.password),
    };
    return transact(db, async (tx) =>
      openSession(tx, await createUser(tx, user, now()), 'password', now()),
    );
  });

  mount(app, routes.signIn, ({ body: { email, password }, request }) =>
    limitFailures(context, WRONG_PASSWORDS_PER_CLIENT, request.ip, () =>
      limitFailures(context, WRONG_PASSWORDS_PER_EMAIL, email, () =>
        signIn(context, email, password),
      ),
    ),
  );

  mount(app, routes.signOut, async ({ caller }) => {
    await db.deleteFrom('tokens').where('hash', '=', caller.token.hash).execute();
    return ACKNOWLEDGED;
  });

  mount(app, routes.getMe, ({ caller }) => loadUser(db, caller.id, now()));

  mount(app, routes.renameMe, async ({ caller, body }) => {
    await transact(db, async (tx) => {
      await tx
        .updateTable('users')
        .set({ display_name: body.displayName })
        .where('id', '=', caller.id)
        .execute();
      await reviseRunsOf(tx, caller.id);
    });
    return loadUser(db, caller.id, now());
  });

  mount(app, routes.deleteMe, async ({ caller }) => {
    await deleteAccount(context, caller.id);
    return ACKNOWLEDGED;
  });
};
