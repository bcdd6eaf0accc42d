import type { CourseDraft } from '../course/schema.ts';
import { legLengthsM, pathLengthM, type LatLng } from '../geo/distance.ts';
import { CREATOR, gpxDocument, gpxPoint } from './gpxWriter.ts';
import { OWN_NAMESPACE, settingsElement } from './ownSettings.ts';
import { degrees, element, textElement, xmlDocument } from './xmlWriter.ts';

interface Stop extends LatLng {
  code: string;
  type: 'Start' | 'Control' | 'Finish';
  /** Only for a control of a rogaining: other programs take a score to mean a score course. */
  score?: number;
}

function stopsOf({ start, controls, finish, type }: CourseDraft): Stop[] {
  return [
    { ...start, code: 'S1', type: 'Start' },
    ...controls.map(({ code, lat, lon, points }): Stop => {
      return { lat, lon, code, type: 'Control', score: type === 'rogaining' ? points : undefined };
    }),
    { ...finish, code: 'F1', type: 'Finish' },
  ];
}

function eachPlaceOnce(stops: readonly Stop[]): Stop[] {
  return [...new Map(stops.map((stop) => [stop.code, stop])).values()];
}

export function courseToIofXml(course: CourseDraft): string {
  const stops = stopsOf(course);
  const legsM = legLengthsM(stops);
  const isOrdered = course.type === 'standard';
  const controls = eachPlaceOnce(stops).map(({ code, type, lat, lon }) =>
    element('Control', { type }, [
      textElement('Id', code),
      element('Position', { lng: degrees(lon), lat: degrees(lat) }),
    ]),
  );
  const visits = stops.map(({ code, type, score }, index) =>
    element(
      'CourseControl',
      { type, randomOrder: !isOrdered && type === 'Control' ? 'true' : null },
      [
        textElement('Control', code),
        isOrdered && index > 0 ? textElement('LegLength', Math.round(legsM[index - 1]!)) : [],
        score === undefined ? [] : textElement('Score', score),
      ],
    ),
  );
  const courseElement = element('Course', {}, [
    textElement('Name', course.name),
    isOrdered ? textElement('Length', Math.round(pathLengthM(stops))) : [],
    ...visits,
    element('Extensions', {}, [settingsElement(course)]),
  ]);
  return xmlDocument(
    element(
      'CourseData',
      {
        xmlns: 'http://www.orienteering.org/datastandard/3.0',
        iofVersion: '3.0',
        creator: CREATOR,
      },
      [
        element('Event', {}, [textElement('Name', course.name)]),
        element('RaceCourseData', {}, [...controls, courseElement]),
      ],
    ),
  );
}

/** Waypoints for a watch, and a route that gives their order. */
export function courseToGpx(course: CourseDraft): string {
  const stops = stopsOf(course);
  const routePoints = stops.map((stop) =>
    gpxPoint('rtept', stop, [
      textElement('name', stop.code),
      stop.score === undefined
        ? []
        : element('extensions', { 'xmlns:o': OWN_NAMESPACE }, [
            textElement('o:points', stop.score),
          ]),
    ]),
  );
  return gpxDocument([
    element('metadata', {}, [textElement('name', course.name)]),
    ...eachPlaceOnce(stops).map((stop) => gpxPoint('wpt', stop, [textElement('name', stop.code)])),
    element('rte', {}, [
      textElement('name', course.name),
      element('extensions', {}, [settingsElement(course)]),
      ...routePoints,
    ]),
  ]);
}
