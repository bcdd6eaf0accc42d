import { ApiError } from '../api/errors.ts';
import { LIMITS } from '../limits.ts';
import { readGpxCourses } from './gpxReader.ts';
import { toImportedCourse, type ImportedCourse } from './importedCourse.ts';
import { readIofCourses } from './iofReader.ts';
import { readKmlCourses } from './kmlReader.ts';
import { openKmz } from './kmz.ts';
import { applyMapRunCodes } from './mapRun.ts';
import type { AddNote, Outline } from './outline.ts';
import { EXPORT_ADVICE, quote, refuseFile, refuseIfOver } from './refusal.ts';
import { parseXml, type XmlElement } from './xmlReader.ts';
import { isZip } from './zip.ts';

export interface CourseFile {
  courses: ImportedCourse[];
  /** What had to be assumed, changed or left out, in words for the organiser. */
  notes: string[];
}

const MOST_COURSES = 1000;
const MOST_NOTES = 100;
const MOST_NAMES_IN_A_NOTE = 3;

const READERS = new Map<string, (root: XmlElement, addNote: AddNote) => Outline[]>([
  ['coursedata', readIofCourses],
  ['kml', readKmlCourses],
  ['gpx', readGpxCourses],
]);

function readOutlines(bytes: Uint8Array, addNote: AddNote): Outline[] {
  refuseIfOver(bytes.length, LIMITS.courseFileBytes, 'The course file');
  if (bytes.length === 0) refuseFile(`The file is empty. ${EXPORT_ADVICE}`);
  const root = isZip(bytes) ? openKmz(bytes, LIMITS.courseFileBytes).kml : parseXml(bytes);
  if (!root) refuseFile(`This is not an XML or KMZ file. ${EXPORT_ADVICE}`);
  const read = READERS.get(root.name);
  if (!read) refuseFile(`This XML holds ${quote(root.name)}, not courses. ${EXPORT_ADVICE}`);

  const outlines = read(root, addNote);
  if (outlines.length > MOST_COURSES) {
    throw new ApiError('too_large', `The file has over ${MOST_COURSES} courses. Export fewer.`);
  }
  return outlines;
}

function withoutExtension(name: string): string {
  return name.replace(/\.(xml|kml|kmz|gpx)$/i, '').trim();
}

/** Says each thing once, with the courses that it is about unless that is all of them. */
function wordNotes(namesByNote: Map<string, string[]>, courseCount: number): string[] {
  const notes = [...namesByNote].slice(0, MOST_NOTES).map(([note, names]) => {
    if (names.length === 0 || names.length === courseCount) return note;
    const unnamed = names.length - MOST_NAMES_IN_A_NOTE;
    const more = unnamed > 0 ? ` and ${unnamed} more` : '';
    return `${names.slice(0, MOST_NAMES_IN_A_NOTE).join(', ')}${more}: ${note}`;
  });
  const unlisted = namesByNote.size - notes.length;
  return unlisted > 0 ? [...notes, `${unlisted} more notes are not listed.`] : notes;
}

/**
 * Reads IOF XML 3.0, KML, KMZ or GPX, told apart by content. The file's name serves for a course
 * that has none, and for MapRun's type codes. Throws `bad_file` or `too_large` with the cause.
 */
export function readCourseFile(bytes: Uint8Array, fileName = ''): CourseFile {
  const namesByNote = new Map<string, string[]>();
  const addFileNote: AddNote = (note) => namesByNote.set(note, []);

  const courses = readOutlines(bytes, addFileNote).flatMap((found) => {
    const name = withoutExtension(found.name) || withoutExtension(fileName);
    const outline = applyMapRunCodes({ ...found, name }, fileName);
    const notes = new Set(outline.notes);
    const course = toImportedCourse(outline, (note) => notes.add(note));
    if (!course) {
      addFileNote(`${quote(name)} has no controls, and is left out.`);
      return [];
    }
    for (const note of notes)
      namesByNote.set(note, [...(namesByNote.get(note) ?? []), course.name]);
    return [course];
  });
  if (courses.length === 0) {
    refuseFile('The file holds no course. A course needs a start, a control and a finish.');
  }
  return { courses, notes: wordNotes(namesByNote, courses.length) };
}
