import { grantPremium } from '../billing/ledger.ts';
import type { Settings } from '../settings.ts';
import { openConfiguredDatabase, requireExistingDatabase } from './database.ts';

const DAY_MS = 24 * 3_600_000;

export async function grantPremiumTo(
  settings: Settings,
  email: string,
  days: string,
): Promise<void> {
  if (!/^\d{1,5}$/.test(days)) throw new Error('DAYS must be a whole number, such as 365.');
  requireExistingDatabase(settings);
  const db = await openConfiguredDatabase(settings);
  try {
    const user = await db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('email', '=', email.trim().toLowerCase())
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
    const until = Number(days) && Date.now() + Number(days) * DAY_MS;
    await grantPremium({ db, now: Date.now }, user.id, until);
    console.log(
      until
        ? `${user.email} has Premium until ${new Date(until).toISOString().slice(0, 10)}.`
        : `The grant to ${user.email} is withdrawn. A purchase of their own stands.`,
    );
  } finally {
    await db.destroy();
  }
}
