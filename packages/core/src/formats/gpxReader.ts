import { outlinesOfList } from './markList.ts';
import { roleOfLabel, type AddNote, type Mark, type Outline } from './outline.ts';
import { readOwnSettings } from './ownSettings.ts';
import { quote, refuseFile } from './refusal.ts';
import { childOf, childrenOf, descendantsOf, textOf, toNumber } from './xmlReader.ts';
import type { XmlElement } from './xmlReader.ts';

/** A start, a control and a finish. */
const FEWEST_MARKS = 3;

function toMark(point: XmlElement, label = textOf(point, 'name')): Mark {
  const { lat, lon } = point.attributes;
  const points = textOf(point, 'extensions', 'points');
  return {
    label,
    role: roleOfLabel(label),
    lat,
    lon,
    points: points ? toNumber(points) : undefined,
  };
}

function placeOf({ attributes: { lat, lon } }: XmlElement): string {
  return `${toNumber(lat).toFixed(6)} ${toNumber(lon).toFixed(6)}`;
}

/** A line's named points, or else the waypoints that it joins. Other lines are only routes taken. */
function marksAlong(points: XmlElement[], waypointNames: Map<string, string>): Mark[] {
  const named = points.map((point) => toMark(point)).filter(({ label }) => label);
  if (named.length >= FEWEST_MARKS) return named;
  if (!points.every((point) => waypointNames.has(placeOf(point)))) return [];
  return points.map((point) => toMark(point, waypointNames.get(placeOf(point))));
}

/** Courses come from the first that the file has of: routes, drawn tracks, waypoints. */
export function readGpxCourses(root: XmlElement, addNote: AddNote): Outline[] {
  const fileName = textOf(root, 'metadata', 'name') || textOf(root, 'name');
  const waypoints = childrenOf(root, 'wpt');
  const waypointNames = new Map(
    [...waypoints].reverse().map((point) => [placeOf(point), textOf(point, 'name')]),
  );
  const outlinesOfLines = (lines: XmlElement[], pointName: string): Outline[] => {
    const marksByLine = lines.map((line) => {
      const points = descendantsOf(line, pointName);
      const marks = marksAlong(points, waypointNames);
      const isOnlyClue = pointName === 'rtept' && marks.length === 0 && waypoints.length === 0;
      return isOnlyClue ? points.map((point) => toMark(point)) : marks;
    });
    const hasCourse = marksByLine.some((marks) => marks.length >= FEWEST_MARKS);
    return lines.flatMap((line, index) => {
      const [name, marks] = [textOf(line, 'name') || fileName, marksByLine[index]!];
      if (marks.length < FEWEST_MARKS) {
        if (hasCourse) addNote(`The line ${quote(name)} has no controls, and is left out.`);
        return [];
      }
      const settings = readOwnSettings(line) ?? {};
      return outlinesOfList(name, marks).map((outline) => ({ ...outline, settings }));
    });
  };

  const routes = outlinesOfLines(childrenOf(root, 'rte'), 'rtept');
  if (routes.length > 0) return routes;

  const tracks = childrenOf(root, 'trk');
  const drawnTracks = tracks.filter((track) => !isRecorded(track));
  const drawn = outlinesOfLines(drawnTracks, 'trkpt');
  if (drawn.length > 0) return drawn;

  if (waypoints.length === 0 && tracks.length > 0) {
    refuseFile(
      'This GPX holds a track but no controls. Export the controls as waypoints or as a route.',
    );
  }
  if (waypoints.length === 0) return [];
  addNote('The file has no route, so its waypoints make the course.');
  return outlinesOfList(
    fileName,
    waypoints.map((point) => toMark(point)),
  );
}

/** Some watches name every point that they record. They also give each a time of its own. */
function isRecorded(track: XmlElement): boolean {
  const [first, second] = childrenOf(childOf(track, 'trkseg'), 'trkpt');
  return textOf(first, 'time') !== textOf(second, 'time');
}
