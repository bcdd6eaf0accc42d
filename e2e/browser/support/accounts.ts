import type { Api, CourseDraft, EventSettings, RaceEvent, Session } from '@orienteering/core';
import { localReceipt, type Plan } from '@orienteering/core';
import { randomUUID } from 'node:crypto';
import { openFor, publish } from '@orienteering/core/testing';
import { apiAt } from '../../support/clients.ts';

export { enter as register } from '../../support/clients.ts';

export const PASSWORD = 'correct horse battery';

export interface Account extends Session {
  /** The real API as this user, for arranging and checking. */
  api: Api;
}

export interface AccountOptions {
  name?: string;
  plan?: Plan;
}

export function newEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.test`;
}

export async function createAccount(
  baseUrl: string,
  { name = 'Runner', plan = 'free' }: AccountOptions = {},
): Promise<Account> {
  const { token, user } = await apiAt(baseUrl).signUp({
    body: { email: newEmail(), password: PASSWORD, displayName: name },
  });
  const api = apiAt(baseUrl, token);
  if (plan === 'premium') {
    await api.submitReceipt({ body: localReceipt(user.id, Date.now() + 30 * 24 * 3_600_000) });
  }
  return { token, api, user: await api.getMe() };
}

/** Publishes the 200 m square of core's test support, open for an hour since a minute ago. */
export function publishCourse(
  owner: Pick<Account, 'api'>,
  course?: Partial<CourseDraft>,
  event?: Partial<EventSettings>,
): Promise<RaceEvent> {
  return publish(owner, { ...openFor(1, Date.now() - 60_000), ...event }, course);
}
