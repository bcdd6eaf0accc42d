import { isWholeCourse, outlinesOfList } from './markList.ts';
import { roleOfLabel, type AddNote, type Mark, type Outline } from './outline.ts';
import { EXPORT_ADVICE, quote, refuseFile } from './refusal.ts';
import { descendantsOf, textOf, type XmlElement } from './xmlReader.ts';

const STOCK_NAME = /^(controls|waypoints|points|untitled.*|temporary places|my places|doc\.kml)$/i;

interface Folder {
  name: string;
  marks: Mark[];
}

function placemarkMarks(placemark: XmlElement): Mark[] {
  const [point] = descendantsOf(placemark, 'point');
  if (!point) return [];
  const label = textOf(placemark, 'name');
  const coordinates = textOf(point, 'coordinates');
  const [lon, lat, , extra] = coordinates.split(',', 4).map((part) => part.trim());
  if (extra) {
    refuseFile(
      `${quote(label)} is at ${quote(coordinates)}, which is not longitude,latitude. ` +
        'Write the numbers with decimal points.',
    );
  }
  return [{ label, role: roleOfLabel(label), lat, lon }];
}

/** Gathers each innermost folder that holds a whole course, and returns the points left over. */
function gather(container: XmlElement, outerName: string, courses: Folder[]): Folder {
  const ownName = textOf(container, 'name');
  const name = ownName && !STOCK_NAME.test(ownName) ? ownName : outerName;
  const parts = container.children.map((child): Folder => {
    if (child.name === 'placemark') return { name, marks: placemarkMarks(child) };
    const isContainer = child.name === 'folder' || child.name === 'document';
    return isContainer ? gather(child, name, courses) : { name, marks: [] };
  });
  const filled = parts.filter(({ marks }) => marks.length > 0);
  const folder = filled.length === 1 ? filled[0]! : { name, marks: filled.flatMap((p) => p.marks) };
  if (!isWholeCourse(folder.marks)) return folder;
  courses.push(folder);
  return { name, marks: [] };
}

function refuseWithoutPoints(root: XmlElement): never {
  if (descendantsOf(root, 'groundoverlay').length > 0) {
    refuseFile(`This is a map with no course on it. Add it in the course editor. ${EXPORT_ADVICE}`);
  }
  refuseFile(
    'This KML has no points. Give it one placemark each for S1, the numbered controls and F1.',
  );
}

/** MapRun's convention: point placemarks named S1, then the controls' numbers in order, then F1. */
export function readKmlCourses(root: XmlElement, addNote: AddNote): Outline[] {
  const courses: Folder[] = [];
  const rest = gather(root, '', courses);
  const [firstLeftOver] = rest.marks;
  if (courses.length === 0) courses.push(firstLeftOver ? rest : refuseWithoutPoints(root));
  else if (firstLeftOver) {
    addNote(`Points outside the courses, such as ${quote(firstLeftOver.label)}, are left out.`);
  }
  return courses.flatMap(({ name, marks }) => outlinesOfList(name, marks));
}
