import { courseToGpx } from '@orienteering/core/formats';
import { at, savedCourse, squareDraft, squareRun } from '@orienteering/core/testing';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { uploadRun } from '../../support/clients.ts';
import { publishCourse, register, type Account, type AccountOptions } from './accounts.ts';
import { button, openTab, pickFile } from './editing.ts';
import { punchAt, startRace, tapFinish } from './racing.ts';
import { signIn } from './signing.ts';

const LONG_NAME = 'Midwinter night championships of the northern forest clubs';

/** An organiser with a past run and one to come, and a free runner, all with the longest names. */
export async function setScene(newAccount: (options: AccountOptions) => Promise<Account>) {
  const owner = await newAccount({
    name: 'Organiser of the northern forest courses',
    plan: 'premium',
  });
  const rival = await newAccount({ name: 'Fastest runner of the northern districts' });
  const course = { name: LONG_NAME, punchMethod: 'both' } as const;
  const settings = { name: LONG_NAME, liveEnabled: true, opensAt: Date.now() - 600_000 };
  const publish = () => publishCourse(owner, course, settings);
  const [raced, coming] = [await publish(), await publish()];
  const draft = await owner.api.createCourse({ body: squareDraft(course) });
  const mispunchId = await register(owner, raced);
  await uploadRun(owner, mispunchId, squareRun().slice(0, 120));
  await owner.api.requestReview({ params: { id: mispunchId } });
  await uploadRun(rival, await register(rival, raced), squareRun());
  await register(owner, coming);
  return { owner, rival, raced, coming, draft, mispunchId };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** Starts signed out, goes through every screen and kind of sheet, and stops at each to `look`. */
export async function tour(
  page: Page,
  { owner, rival, raced, coming, draft, mispunchId }: Scene,
  look: (stop: string) => Promise<void>,
): Promise<void> {
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true }).first();
  async function stopAt(stop: string, sign: string | RegExp): Promise<void> {
    await expect(text(sign)).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await look(stop);
  }
  async function open(path: string, stop: string, sign: string | RegExp): Promise<void> {
    await page.goto(path);
    await stopAt(stop, sign);
  }
  async function press(label: string | RegExp, stop: string, sign: string | RegExp): Promise<void> {
    await button(page, label).first().click();
    await stopAt(stop, sign);
  }
  const close = (label = 'Close') => button(page, label).click();
  const choose = (name: string | RegExp) => page.getByRole('radio', { name }).click();

  await open('/magic?token=unknown', 'magic link', 'Sign in with your link');
  await open(`/join/${coming.code}`, 'sign-in', coming.code);
  await press('Forgot password?', 'link request', 'Send link');
  await close();
  await button(page, 'Create account').click();
  await press('Create account', 'sign-up with errors', 'Display name');
  await button(page, 'Sign in').click();

  await signIn(page, rival.user.email);
  await stopAt('join', 'Just follow');
  await close('Back');
  await openTab(page, 'My Courses');
  await stopAt('no courses', 'No courses yet');
  await openTab(page, 'Profile');
  await stopAt('profile', 'Free plan');
  await press('Change name', 'renaming', 'Display name');
  await press('Upgrade', 'upgrade', 'Monthly');
  await close('Back');
  await press('Delete account', 'confirmation', 'Delete your account?');
  await close();
  await button(page, 'Sign out').click();

  await signIn(page, owner.user.email);
  await stopAt('events', 'Open now');
  await openTab(page, 'History');
  await stopAt('history', 'Mispunch');
  await openTab(page, 'My Courses');
  await stopAt('courses', 'Draft');
  await press(/^Actions for/, 'course menu', 'Duplicate');
  await close();
  await press('Import a file', 'import', 'Start from a course file');
  await pickFile(page, 'Choose a file', 'a.gpx', courseToGpx(savedCourse({ name: LONG_NAME })));
  await stopAt('import choice', 'Import 1 course');
  await open('/new-password', 'new password', 'Set a password');

  await open(`/course/${draft.id}`, 'editor', 'Saved');
  await button(page, 'Control 2').click();
  await stopAt('editor tools', 'Insert');
  await press('Edit', 'control details', 'Latitude, longitude');
  await close();
  await openTab(page, 'Controls');
  await stopAt('editor controls', /leg$/);
  await openTab(page, 'Settings');
  await choose('Rogaining');
  await stopAt('editor settings', 'Time limit');
  await open(`/course/${raced.courseId}`, 'locked editor', 'cannot change');
  await open(`/course/${raced.courseId}/publish`, 'publish', 'Event name');
  await open(`/course/${draft.id}/qr`, 'QR sheet', 'Print all');
  await open(`/course/${draft.id}/test`, 'test run', 'Sound check');

  await open(`/event/${randomUUID()}`, 'missing event', 'Not available');
  await open(`/event/${raced.id}`, 'event', 'Top results');
  await press('Live', 'live map', 'Nobody is out');
  await close('Back');
  await press('Manage', 'manage', 'Review the run');
  await press(/^Edit name/, 'edit event', 'Event name');
  await close('Back');
  await choose(/^People/);
  await stopAt('people', 'Review requested');
  await open(`/run/${mispunchId}/review`, 'review', /Control 3/);
  await open(`/event/${raced.id}/results`, 'results', 'Mispunch');
  await choose('Splits');
  await stopAt('splits', 'Finish');
  await press(/Mispunch/, 'compare', 'Add a runner');
  await press('Add a runner', 'runner choice', rival.user.displayName);

  await open(`/event/${coming.id}/start`, 'pre-start', '±5 m');
  await startRace(page);
  await punchAt(page, at(200, 0), 1);
  await stopAt('race', 'Next: 2');
  await press('Quit', 'quit question', 'Quit the race?');
  await close();
  await tapFinish(page);
  await stopAt('summary', 'Mispunch');
}
