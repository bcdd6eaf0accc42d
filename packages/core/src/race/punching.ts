import { metresApart, toEarthPoint, type EarthPoint } from '../geo/distance.ts';
import { reaches } from './fix.ts';
import { hashQrSecret, parseControlQr } from './qr.ts';
import { controlLabel, requiredPunchCount, type PlacedControl, type RaceRules } from './rules.ts';
import type { Fix, Grant, Punch, RaceState, RaceStep, ScanRefusal } from './types.ts';

const SCAN_CHECK_MAX_AGE_MS = 30_000;
const SCAN_MAX_DISTANCE_M = 100;

function isPunched(state: RaceState, seq: number): boolean {
  return state.punches.some((punch) => punch.seq === seq);
}

function isOpen({ course }: RaceRules, state: RaceState, seq: number): boolean {
  return course.type === 'standard' ? seq === state.punches.length + 1 : !isPunched(state, seq);
}

function addPunch({ course, controls }: RaceRules, { state, cues }: RaceStep, punch: Punch): void {
  const { seq, atMs } = punch;
  state.punches = [...state.punches, punch];
  state.arrivalMs = null;
  state.stayFromMs = null;
  state.offLineFromMs = null;
  cues.push({ kind: 'punch', atMs, seq, label: controlLabel(course.type, controls[seq - 1]!) });

  const halfDone = 2 * state.punches.length >= requiredPunchCount(course);
  if (course.type !== 'rogaining' && halfDone && !state.halfwayCued) {
    state.halfwayCued = true;
    cues.push({ kind: 'halfway', atMs });
  }
}

/** The controls whose circles hold the point, in course order. */
function controlsAround({ southToNorth, course }: RaceRules, point: EarthPoint): PlacedControl[] {
  const radiusM = course.punchRadiusM;
  let low = 0;
  let high = southToNorth.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (southToNorth[middle]!.point.z < point.z - radiusM) low = middle + 1;
    else high = middle;
  }
  const around: PlacedControl[] = [];
  for (let index = low; index < southToNorth.length; index++) {
    const control = southToNorth[index]!;
    const { x, y, z } = control.point;
    if (z > point.z + radiusM) break;
    // No distance is shorter than its part along one axis, which costs far less to check.
    if (Math.abs(x - point.x) > radiusM || Math.abs(y - point.y) > radiusM) continue;
    if (metresApart(point, control.point) <= radiusM) around.push(control);
  }
  return around.length > 1 ? around.sort((a, b) => a.seq - b.seq) : around;
}

export function punchByFix(rules: RaceRules, step: RaceStep, fix: Fix, point: EarthPoint): void {
  if (rules.course.punchMethod === 'qr') return;
  for (const { seq, point: centre } of controlsAround(rules, point)) {
    const distanceM = metresApart(point, centre);
    if (reaches(fix, distanceM, rules.course.punchRadiusM) && isOpen(rules, step.state, seq)) {
      const roundedM = Math.round(distanceM * 10) / 10;
      addPunch(rules, step, { seq, atMs: fix.atMs, method: 'gps', distanceM: roundedM });
    }
  }
}

function isSurelyFar(lastFix: Fix | null, control: PlacedControl, atMs: number): boolean {
  if (!lastFix || atMs - lastFix.atMs > SCAN_CHECK_MAX_AGE_MS) return false;
  const distanceM = metresApart(toEarthPoint(lastFix), control.point);
  return distanceM - lastFix.accuracyM > SCAN_MAX_DISTANCE_M;
}

function readScan(
  rules: RaceRules,
  state: RaceState,
  text: string,
  atMs: number,
): PlacedControl | ScanRefusal {
  const { course } = rules;
  const qr = parseControlQr(text);
  if (!qr) return 'notAControl';
  if (qr.courseId !== course.id) return 'wrongCourse';
  if (course.punchMethod === 'gps') return 'gpsOnly';

  // The secret names the place, so a printed code survives the deletion of its first visit.
  const hash = hashQrSecret(qr.secret);
  const visits = rules.controls.filter(({ qrHash }) => qrHash === hash);
  if (visits.length === 0) return 'notAControl';
  const due = visits.find(({ seq }) => isOpen(rules, state, seq));
  if (!due) {
    const justPunched = visits.some(({ seq }) => seq === state.punches.at(-1)?.seq);
    const allPunched = visits.every(({ seq }) => isPunched(state, seq));
    return justPunched || allPunched ? 'alreadyPunched' : 'notNext';
  }
  return course.punchMethod === 'both' && isSurelyFar(state.lastFix, due, atMs) ? 'tooFar' : due;
}

export function punchByScan(rules: RaceRules, step: RaceStep, text: string, atMs: number): void {
  const read = readScan(rules, step.state, text, atMs);
  if (typeof read === 'string') step.cues.push({ kind: 'scanRefused', atMs, reason: read });
  else addPunch(rules, step, { seq: read.seq, atMs, method: 'qr', distanceM: null });
}

export function punchByGrant(rules: RaceRules, step: RaceStep, { seq, atMs }: Grant): void {
  if (!rules.controls[seq - 1] || !isOpen(rules, step.state, seq)) return;
  addPunch(rules, step, { seq, atMs, method: 'review', distanceM: null });

  // Like any punch, a grant opens the next control for the fix that it rests on.
  const { lastFix } = step.state;
  if (lastFix?.atMs === atMs) punchByFix(rules, step, lastFix, toEarthPoint(lastFix));
}
