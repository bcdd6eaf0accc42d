import type { LatLng } from '../geo/distance.ts';
import { degrees, element, textElement, xmlDocument, type XmlLines } from './xmlWriter.ts';

export const CREATOR = 'GPS Orienteering';

export interface RecordedTrack {
  name: string;
  startedAt: number;
  fixes: readonly (LatLng & { atMs: number })[];
}

export function gpxDocument(children: XmlLines[]): string {
  const attributes = {
    xmlns: 'http://www.topografix.com/GPX/1/1',
    version: '1.1',
    creator: CREATOR,
  };
  return xmlDocument(element('gpx', attributes, children));
}

export function gpxPoint(name: string, { lat, lon }: LatLng, children: XmlLines[]): XmlLines {
  // GPX spells the date line only as -180.
  const longitude = degrees(lon).replace(/^180$/, '-180');
  return element(name, { lat: degrees(lat), lon: longitude }, children);
}

export function trackToGpx({ name, startedAt, fixes }: RecordedTrack): string {
  const time = (atMs: number): XmlLines =>
    textElement('time', new Date(startedAt + atMs).toISOString());
  const points = fixes.map((fix) => gpxPoint('trkpt', fix, [time(fix.atMs)]));
  return gpxDocument([
    element('metadata', {}, [textElement('name', name), time(0)]),
    element('trk', {}, [
      textElement('name', name),
      textElement('type', 'running'),
      element('trkseg', {}, points),
    ]),
  ]);
}
