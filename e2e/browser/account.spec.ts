import type { Page } from '@playwright/test';
import { button, openTab } from './support/editing.ts';
import {
  expect,
  expectAccessible,
  newEmail,
  PASSWORD,
  publishCourse,
  register,
  test,
} from './support/index.ts';
import { startRace, tapFinish } from './support/racing.ts';
import { field, signIn, signUp } from './support/signing.ts';

const noEvents = (page: Page) => page.getByRole('heading', { name: 'No events yet' });

test('acceptance 1: a new account opens Home with empty lists and the Create course prompt', async ({
  openApp,
}) => {
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  await signUp(page, 'Newcomer');

  await expect(noEvents(page)).toBeVisible();
  await expect(button(page, 'Create course')).toBeVisible();
  await expect(button(page, 'Join with code')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'My Courses');
  await expect(page.getByRole('heading', { name: 'No courses yet' })).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('heading', { name: 'No runs yet' })).toBeVisible();
});

test('a join link opened while signed out leads to its event, for that user alone', async ({
  newAccount,
  openApp,
}) => {
  const organiser = await newAccount({ name: 'Organiser' });
  const { code } = await publishCourse(organiser);
  const page = await openApp({ path: `/join/${code.toLowerCase()}` });
  await expect(page.getByText(`join the event with the code ${code}`)).toBeVisible();
  await signUp(page, 'Invited runner');

  await expect(page.getByRole('heading', { name: 'Club night' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Register').click();
  await expect(button(page, 'Start')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expectAccessible(page);
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, (await newAccount()).user.email);
  await expect(noEvents(page)).toBeVisible();
});

test('a magic link makes an account, is spent only by a tap, and lets a password be set', async ({
  openApp,
  server,
}) => {
  const email = newEmail();
  const page = await openApp();
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send link').click();
  await expect(page.getByText(`the link for ${email} is printed`)).toBeVisible();
  const printedLink = () => server.output().split(`Sign-in link for ${email}: `)[1]?.split(/\s/)[0];
  await expect.poll(printedLink).toContain('/magic?token=');

  await page.goto(printedLink()!);
  await expect(button(page, 'Continue')).toBeVisible();
  await page.reload();
  await button(page, 'Continue').click();
  await field(page, 'Display name').fill('Linked runner');
  await button(page, 'Continue').click();
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(noEvents(page)).toBeVisible();

  const otherPhone = await openApp({ path: printedLink(), context: { userAgent: 'Android' } });
  await expect(button(otherPhone, 'Open in the app')).toBeVisible();
  await button(otherPhone, 'Continue').click();
  await expect(otherPhone.getByRole('alert')).toContainText('link');
  await button(otherPhone, 'Back to sign-in').click();
  await signIn(otherPhone, email);
  await openTab(otherPhone, 'Profile');
  await expect(otherPhone.getByText('Linked runner')).toBeVisible();
});

test('deleting an account asks first, then clears the server and the phone', async ({
  newAccount,
  openApp,
}) => {
  const owner = await newAccount();
  const event = await publishCourse(owner);
  const page = await openApp({ as: owner, path: `/event/${event.id}` });
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(stored).toContain(event.code);
  await button(page, 'Back').click();
  await openTab(page, 'Profile');

  await button(page, 'Delete account').click();
  await button(page, 'Cancel').click();
  expect(await owner.api.getMe()).toEqual(owner.user);
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  expect(await stored()).not.toMatch(new RegExp(`${owner.user.id}|${event.code}`));
  await expect(owner.api.getMe()).rejects.toMatchObject({ code: 'signed_out' });
  await signIn(page, owner.user.email);
  await expect(page.getByText('Wrong e-mail address or password.')).toBeVisible();
});

test('signing out warns of a run raced offline, and the next sign-in sends it', async ({
  newAccount,
  openApp,
}) => {
  const runner = await newAccount();
  const event = await publishCourse(await newAccount());
  const runId = await register(runner, event);
  const statusOnServer = async () => (await runner.api.getRun({ params: { id: runId } })).status;
  // The phone gets a token of its own, since signing out revokes it.
  const phone = await runner.api.signIn({ body: { email: runner.user.email, password: PASSWORD } });
  const page = await openApp({ as: { ...runner, ...phone }, path: `/event/${event.id}/start` });
  await expect(button(page, 'Start')).toBeEnabled();
  await page.context().setOffline(true);
  await startRace(page);
  await tapFinish(page);

  await button(page, 'Back').click();
  await expect(button(page, 'View my run')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Club night.*Mispunch$/)).toBeVisible();
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 run has not reached the server');
  await button(page, 'Sign out anyway').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await page.context().setOffline(false);
  expect(await statusOnServer()).toBe('registered');
  await signIn(page, runner.user.email);
  await expect.poll(statusOnServer).toBe('mispunch');
});
