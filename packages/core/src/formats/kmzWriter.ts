import { strToU8, zipSync } from 'fflate';
import type { Bounds } from '../api/maps.ts';
import { element, textElement, xmlDocument } from './xmlWriter.ts';

export interface MapSheet {
  path: string;
  image: Uint8Array;
  /** `rotation` is in degrees, anticlockwise. */
  box: Bounds & { rotation?: number };
}

export function mapToKmz(sheets: readonly MapSheet[]): Uint8Array {
  const overlays = sheets.map(({ path, box }) =>
    element('GroundOverlay', {}, [
      element('Icon', {}, [textElement('href', path)]),
      element(
        'LatLonBox',
        {},
        Object.entries(box).map(([side, value]) => textElement(side, value)),
      ),
    ]),
  );
  const kml = element('kml', { xmlns: 'http://www.opengis.net/kml/2.2' }, [
    element('Folder', {}, overlays),
  ]);
  const images = Object.fromEntries(sheets.map(({ path, image }) => [path, image]));
  return zipSync({ 'doc.kml': strToU8(xmlDocument(kml)), ...images }, { level: 0 });
}
