import { ApiError } from '../api/errors.ts';
import { COURSE_NAME_MAX_LENGTH, DEFAULT_CONTROL_POINTS } from '../course/schema.ts';
import { courseDraftSchema, MOST_CONTROL_POINTS, type CourseDraft } from '../course/schema.ts';
import { distanceM, type LatLng } from '../geo/distance.ts';
import { LIMITS } from '../limits.ts';
import { assignCodes } from './controlCodes.ts';
import { findEnds } from './courseEnds.ts';
import type { AddNote, CourseSettings, Mark, Outline } from './outline.ts';
import { quote, refuseFile } from './refusal.ts';
import { toNumber } from './xmlReader.ts';

type DraftControl = CourseDraft['controls'][number];

/** A draft that the server will accept as it is. */
export interface ImportedCourse extends CourseDraft {
  controls: (DraftControl & { seq: number })[];
}

const ASSUMED_TIME_LIMIT_MIN = 60;
const ASSUMED_PENALTY_PER_MIN = 1;
const SUSPICIOUSLY_FAR_KM = 100;
const GEOREFERENCE_ADVICE =
  'Georeference the map, set its coordinate system, and export again as IOF XML 3.0, KML or GPX.';

function positionOf(mark: Mark): LatLng {
  const [lat, lon] = [toNumber(mark.lat), toNumber(mark.lon)];
  const subject = mark.label ? quote(mark.label) : 'A point';
  if (!mark.lat || !mark.lon || (lat === 0 && lon === 0)) {
    refuseFile(`${subject} has no latitude and longitude. ${GEOREFERENCE_ADVICE}`);
  }
  const position = `${subject} is at ${quote(`${mark.lat}, ${mark.lon}`)}`;
  if (Number.isNaN(lat + lon)) {
    refuseFile(`${position}, which is not a latitude and longitude in decimal degrees.`);
  }
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    refuseFile(
      `${position}, which is out of range for latitude and longitude and may be grid metres. ` +
        GEOREFERENCE_ADVICE,
    );
  }
  return { lat, lon };
}

function tidyName(text: string, addNote: AddNote): string {
  const name = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  if (name.includes('\uFFFD')) {
    addNote('Some letters are not in the encoding that the file declares. Save it as UTF-8.');
  }
  if (name.length <= COURSE_NAME_MAX_LENGTH) return name || 'Imported course';
  addNote(`The name is cut to ${COURSE_NAME_MAX_LENGTH} characters.`);
  return name
    .slice(0, COURSE_NAME_MAX_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

function pointsOf({ points, label }: Mark, isScored: boolean, addNote: AddNote): number {
  if (points === undefined || Number.isNaN(points)) {
    if (isScored) addNote(`Controls without a score are worth ${DEFAULT_CONTROL_POINTS} points.`);
    return DEFAULT_CONTROL_POINTS;
  }
  const allowed = Math.max(0, Math.min(MOST_CONTROL_POINTS, Math.round(points)));
  if (allowed !== points) addNote(`The score of ${quote(label)}, ${points}, becomes ${allowed}.`);
  return allowed;
}

function toControls(marks: Mark[], { type }: CourseSettings, addNote: AddNote): DraftControl[] {
  const places = marks.map((mark) => ({ label: mark.label, ...positionOf(mark) }));
  const codes = assignCodes(places, addNote);
  const allowsLoops = (type ?? 'standard') === 'standard';
  return marks.flatMap((mark, index) => {
    const [code, { lat, lon }] = [codes[index]!, places[index]!];
    if (allowsLoops ? codes[index - 1] === code : codes.indexOf(code) < index) {
      const where = allowsLoops ? 'twice in a row' : 'twice';
      addNote(`${quote(mark.label)} is listed ${where}, and is kept once.`);
      return [];
    }
    return [{ code, lat, lon, points: pointsOf(mark, type === 'rogaining', addNote) }];
  });
}

function completeSettings(stated: CourseSettings, addNote: AddNote): CourseSettings {
  if (!stated.type) addNote('The file gives no type, so this is a standard course, in file order.');
  if (stated.type !== 'rogaining') return stated;
  const { timeLimitMin = ASSUMED_TIME_LIMIT_MIN, penaltyPerMin = ASSUMED_PENALTY_PER_MIN } = stated;
  if (stated.timeLimitMin === undefined) {
    addNote(`It has scores but no time limit, and becomes a rogaining of ${timeLimitMin} minutes.`);
  }
  if (stated.penaltyPerMin === undefined) {
    addNote(`The file gives no penalty, so each late minute costs ${penaltyPerMin} point.`);
  }
  return { ...stated, timeLimitMin, penaltyPerMin };
}

/** Null when the outline has no controls. */
export function toImportedCourse(outline: Outline, addNote: AddNote): ImportedCourse | null {
  const marks = findEnds(outline.marks, addNote);
  if (!marks) return null;
  const name = tidyName(outline.name, addNote);
  if (marks.controls.length > LIMITS.controlsPerCourse) {
    throw new ApiError(
      'too_large',
      `${quote(name)} has ${marks.controls.length} controls, ` +
        `and a course has at most ${LIMITS.controlsPerCourse}.`,
    );
  }

  const [start, finish] = [positionOf(marks.start), positionOf(marks.finish)];
  const controls = toControls(marks.controls, outline.settings, addNote);
  if ([...controls, finish].some((point) => distanceM(start, point) > SUSPICIOUSLY_FAR_KM * 1000)) {
    addNote(`Part of the course is over ${SUSPICIOUSLY_FAR_KM} km from the start. Check it.`);
  }
  const settings = completeSettings(outline.settings, addNote);
  const { data, error } = courseDraftSchema.safeParse({
    ...settings,
    name,
    start,
    finish,
    controls,
  });
  if (error) {
    const { path, message } = error.issues[0]!;
    refuseFile(`${quote(name)} has a setting that cannot be used (${path.join('.')}). ${message}`);
  }
  return {
    ...data,
    controls: data.controls.map((control, index) => ({ seq: index + 1, ...control })),
  };
}
