import {
  distanceM,
  isAway,
  outcomeOf,
  requiredPunchCount,
  controlLabel,
  unpunchedControls,
} from '@orienteering/core';
import type { Cue, Punch, RaceCourse } from '@orienteering/core';
import { i18n } from '../../i18n';
import type { LiveRace } from '../race';
import type { Sound } from './sounds';

export interface Announcement {
  sound: Sound | null;
  /** Empty when there is nothing to say. */
  speech: string;
}

const STALE_AFTER_MS = 10_000;
const MOST_NAMED_CONTROLS = 5;

/** Most important first: one batch of cues makes one sound. */
const SOUNDS: [Cue['kind'], Sound][] = [
  ['ended', 'finish'],
  ['atFinishEarly', 'attention'],
  ['punch', 'punch'],
  ['scanRefused', 'refusal'],
];

/** What still stands between the runner and a complete course, for the screen and the voice. */
export function describeMissing(course: RaceCourse, punches: readonly Punch[]): string {
  const count = requiredPunchCount(course) - punches.length;
  if (count <= 0) return i18n.t('race.missing.none');
  if (course.type === 'rogaining') return i18n.t('race.missing.optional', { count });
  if (course.type === 'scatter' || count > MOST_NAMED_CONTROLS) {
    return i18n.t('race.missing.counted', { count });
  }
  const labels = unpunchedControls(course, punches).map((each) => controlLabel(course.type, each));
  return i18n.t('race.missing.named', { count, labels: labels.join(', ') });
}

/** A locked phone may get minutes of fixes at once. Only what is still true is worth telling. */
function isCurrent(cue: Cue, { setup, state }: LiveRace, nowMs: number): boolean {
  const isRecent = nowMs - cue.atMs <= STALE_AFTER_MS;
  switch (cue.kind) {
    case 'ended':
      return state.end?.finishMs !== null;
    case 'atFinishEarly':
      return !state.end && state.stayFromMs !== null;
    case 'offLine':
      return isRecent && !state.end && state.offLineFromMs !== null;
    case 'punch': {
      const { controls, punchRadiusM } = setup.course;
      const fix = state.lastFix;
      const isWaitingThere =
        !!fix && !isAway(fix, distanceM(fix, controls[cue.seq - 1]!), punchRadiusM);
      return isRecent || (isWaitingThere && cue.seq === state.punches.at(-1)?.seq);
    }
    default:
      return isRecent;
  }
}

function spokenDuration(totalS: number): string {
  const parts = [
    ['hours', Math.floor(totalS / 3600)],
    ['minutes', Math.floor(totalS / 60) % 60],
    ['seconds', Math.floor(totalS) % 60],
  ] as const;
  const spoken = parts.filter(([unit, count]) => count > 0 || (unit === 'seconds' && totalS < 1));
  return spoken.map(([unit, count]) => i18n.t(`race.voice.${unit}`, { count })).join(' ');
}

function wordsFor(cue: Cue, { setup: { course }, state }: LiveRace): string {
  switch (cue.kind) {
    case 'punch':
      return i18n.t('race.voice.punch', { label: cue.label });
    case 'scanRefused':
      return i18n.t(`race.refusal.${cue.reason}`);
    case 'offLine':
      return i18n.t('race.voice.offLine');
    case 'halfway':
      return i18n.t('race.voice.halfway', { time: spokenDuration(cue.atMs / 1000) });
    case 'atFinishEarly':
      return i18n.t('race.voice.atFinish', { missing: describeMissing(course, state.punches) });
    case 'ended': {
      const { status, elapsedS, points } = outcomeOf(course, state);
      const time = spokenDuration(elapsedS ?? 0);
      if (points !== null) return i18n.t('race.voice.scored', { time, count: points });
      return i18n.t(status === 'mispunch' ? 'race.voice.mispunch' : 'race.voice.finished', {
        time,
      });
    }
  }
}

export function announcementOf(cues: readonly Cue[], race: LiveRace, nowMs: number): Announcement {
  const current = cues.filter((cue) => isCurrent(cue, race, nowMs));
  return {
    sound: SOUNDS.find(([kind]) => current.some((cue) => cue.kind === kind))?.[1] ?? null,
    speech: race.setup.voice ? current.map((cue) => wordsFor(cue, race)).join('. ') : '',
  };
}
