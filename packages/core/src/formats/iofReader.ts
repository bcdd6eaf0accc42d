import { roleOfLabel, type Mark, type MarkRole, type Outline } from './outline.ts';
import { readOwnSettings } from './ownSettings.ts';
import { quote, refuseFile } from './refusal.ts';
import { childOf, childrenOf, textOf, toNumber, type XmlElement } from './xmlReader.ts';

const ROLE_OF_TYPE = new Map<string | undefined, MarkRole>([
  ['start', 'start'],
  ['control', 'control'],
  ['finish', 'finish'],
  ['crossingpoint', 'passage'],
  ['endofmarkedroute', 'passage'],
]);

function statedRole(element: XmlElement | undefined): MarkRole | undefined {
  return ROLE_OF_TYPE.get(element?.attributes.type?.toLowerCase());
}

function controlMark(control: XmlElement): Mark {
  const label = textOf(control, 'id');
  const { lat, lng } = childOf(control, 'position')?.attributes ?? {};
  return { label, role: statedRole(control) ?? roleOfLabel(label), lat, lon: lng };
}

function visitMark(visit: XmlElement, markOf: (id: string) => Mark | undefined): Mark {
  const id = textOf(visit, 'control');
  const role = statedRole(visit);
  const mark = markOf(id);
  if (!mark && role !== 'passage') {
    refuseFile(
      `A course uses control ${quote(id)}, which the file does not list. Export it again.`,
    );
  }
  const score = textOf(visit, 'score');
  return {
    label: id,
    lat: mark?.lat,
    lon: mark?.lon,
    role: role ?? mark!.role,
    points: score ? toNumber(score) : undefined,
  };
}

function impliedType(
  controls: readonly Mark[],
  isOrderFree: boolean,
  notes: string[],
): Outline['settings'] {
  if (!controls.some(({ points }) => points))
    return { type: isOrderFree ? 'freeOrder' : 'standard' };
  const hasLoops = new Set(controls.map(({ label }) => label)).size < controls.length;
  if (isOrderFree || !hasLoops) return { type: 'rogaining' };
  notes.push('It has both scores and loops, and is read as a standard course.');
  return { type: 'standard' };
}

function courseOutline(course: XmlElement, marks: Mark[], creator: string): Outline {
  const visits = childrenOf(course, 'coursecontrol');
  const controlVisits = visits.filter((_, index) => marks[index]!.role === 'control');
  const freeVisits = controlVisits.filter(({ attributes }) =>
    /^(true|1)$/i.test(attributes.randomorder ?? ''),
  );
  // Purple Pen shows that a course is a score course only by giving it no lengths.
  const isUnmeasured = !childOf(course, 'length') && !childOf(visits.at(-1), 'leglength');
  const isOrderFree =
    freeVisits.length === controlVisits.length || (/^purple pen/i.test(creator) && isUnmeasured);

  const notes: string[] = [];
  if (freeVisits.length > 0 && !isOrderFree) {
    notes.push('The free-order part of the course is run in the order of the file.');
  }
  for (const visit of controlVisits) {
    const [first, other] = childrenOf(visit, 'control');
    if (other) notes.push(`Of several alternative controls, only ${quote(first!.text)} is used.`);
  }
  const family = textOf(course, 'coursefamily');
  if (family) notes.push(`Each variation of ${quote(family)} is a course of its own.`);

  const controls = marks.filter(({ role }) => role === 'control');
  const settings = readOwnSettings(course) ?? impliedType(controls, isOrderFree, notes);
  return { name: textOf(course, 'name'), marks, settings, notes };
}

function raceOutlines(race: XmlElement, creator: string): Outline[] {
  const marks = childrenOf(race, 'control').map(controlMark);
  const courses = childrenOf(race, 'course');
  if (courses.length === 0 && marks.length > 0) {
    const notes = ['The file lists controls but no course, so all of them are taken in any order.'];
    return [{ name: '', marks, settings: { type: 'freeOrder' }, notes }];
  }
  const exact = new Map(marks.map((mark) => [mark.label, mark]));
  const folded = new Map(marks.map((mark) => [mark.label.toLowerCase(), mark]));
  const markOf = (id: string): Mark | undefined => exact.get(id) ?? folded.get(id.toLowerCase());
  return courses.map((course) => {
    const visits = childrenOf(course, 'coursecontrol').map((visit) => visitMark(visit, markOf));
    return courseOutline(course, visits, creator);
  });
}

export function readIofCourses(root: XmlElement): Outline[] {
  if (childOf(root, 'iofversion') || /^[12]/.test(root.attributes.iofversion ?? '')) {
    refuseFile(
      'This is IOF XML 2, which has grid or paper positions and no latitude and longitude. ' +
        'Export it as IOF XML 3.0 from a georeferenced map.',
    );
  }
  const eventName = textOf(root, 'event', 'name');
  return childrenOf(root, 'racecoursedata').flatMap((race, index, races) => {
    const suffix = races.length > 1 ? ` (race ${race.attributes.racenumber ?? index + 1})` : '';
    return raceOutlines(race, root.attributes.creator ?? '').map((outline) => ({
      ...outline,
      name: (outline.name || eventName) + suffix,
    }));
  });
}
