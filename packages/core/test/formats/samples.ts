import { readCourseFile, type CourseFile } from '../../src/formats/index.ts';

export const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

export const read = (text: string, fileName?: string): CourseFile =>
  readCourseFile(bytesOf(text), fileName);

export const codesOf = ({ courses }: CourseFile): string[] =>
  courses.map(({ controls }) => controls.map(({ code }) => code).join(' '));

/** Each label has a place of its own, the same in every format. */
export function placeOf(label: string): { lat: number; lon: number } {
  const step = [...label.trim().toUpperCase()].reduce(
    (sum, letter) => (sum * 37 + letter.charCodeAt(0)) % 997,
    0,
  );
  return { lat: (590_000 + step) / 10_000, lon: -1.25 };
}

const each = (labels: string, write: (label: string) => string): string =>
  labels.split(' ').map(write).join('\n');

export const iofControls = (labels: string): string =>
  each(labels, (label) => {
    const { lat, lon } = placeOf(label);
    return `<Control><Id>${label}</Id><Position lng="${lon}" lat="${lat}"/></Control>`;
  });

export const visit = (label: string, attributes = '', content = ''): string =>
  `<CourseControl ${attributes}><Control>${label}</Control>${content}</CourseControl>`;

export const visits = (labels: string, attributes = ''): string =>
  each(labels, (label) => visit(label, attributes));

export const iofCourse = (name: string, ...middle: string[]): string =>
  `<Course><Name>${name}</Name>
  ${visit('K', 'type="Start"')}${middle.join('')}${visit('M', 'type="Finish"')}</Course>`;

export const iof = (content: string, creator = 'Test'): string =>
  `<?xml version="1.0" encoding="UTF-8"?>
<CourseData xmlns="http://www.orienteering.org/datastandard/3.0" iofVersion="3.0" creator="${creator}">
<Event><Name>Spring cup</Name></Event>
<RaceCourseData>${iofControls('K 31 32 33 X1 M')}${content}</RaceCourseData>
</CourseData>`;

export const placemarks = (labels: string): string =>
  each(labels, (label) => {
    const { lat, lon } = placeOf(label);
    return `<Placemark><name>${label}</name><Point><coordinates>${lon},${lat},0</coordinates></Point></Placemark>`;
  });

export const folder = (name: string, content: string): string =>
  `<Folder><name>${name}</name>${content}</Folder>`;

export const kml = (content: string, name = 'Park'): string =>
  `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${name}</name>
${content}
</Document></kml>`;

export const gpxPoints = (
  tag: string,
  labels: string,
  content = (label: string) => `<name>${label}</name>`,
): string =>
  each(labels, (label) => {
    const { lat, lon } = placeOf(label);
    return `<${tag} lat="${lat}" lon="${lon}">${content(label)}</${tag}>`;
  });

export const gpx = (content: string): string =>
  `<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1">${content}</gpx>`;
