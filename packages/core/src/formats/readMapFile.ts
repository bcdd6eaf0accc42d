import { ApiError } from '../api/errors.ts';
import { RADIANS_PER_DEGREE, type LatLng } from '../geo/distance.ts';
import { longitudeNear } from '../geo/mercator.ts';
import { LIMITS } from '../limits.ts';
import { openKmz, type Kmz } from './kmz.ts';
import { quote, refuseFile, refuseIfOver } from './refusal.ts';
import { childOf, descendantsOf, textOf, toNumber, type XmlElement } from './xmlReader.ts';
import { isZip, type ZipEntry } from './zip.ts';

/** Bottom left, bottom right, top right, top left. Across the date line, `lon` runs past 180. */
export type Corners = [LatLng, LatLng, LatLng, LatLng];

export interface MapOverlay {
  image: ZipEntry;
  corners: Corners;
}

const MOST_OVERLAYS = 1000;
/** Ample for that many overlays, and quick enough to parse while a request waits. */
const MOST_KML_BYTES = 2 ** 20;
/** Web Mercator ends here. */
const HIGHEST_LATITUDE = 85;
const KMZ_ADVICE = 'Export the georeferenced map as a KMZ with JPEG or PNG images.';

/** The box is turned anticlockwise about its centre, on the ground and not in degrees. */
function boxCorners(box: XmlElement | undefined): LatLng[] {
  const side = (name: string): number => toNumber(textOf(box, name));
  const [north, south, west] = [side('north'), side('south'), side('west')];
  const east = side('east') < west ? side('east') + 360 : side('east');
  if (south > north || east - west > 180) return [];
  const turn = toNumber(textOf(box, 'rotation') || '0') * RADIANS_PER_DEGREE;
  const centre = { lat: (north + south) / 2, lon: (east + west) / 2 };
  const squash = Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const turned = (lon: number, lat: number): LatLng => {
    const [x, y] = [(lon - centre.lon) * squash, lat - centre.lat];
    return {
      lat: centre.lat + x * Math.sin(turn) + y * Math.cos(turn),
      lon: centre.lon + (x * Math.cos(turn) - y * Math.sin(turn)) / squash,
    };
  };
  return [turned(west, south), turned(east, south), turned(east, north), turned(west, north)];
}

function quadCorners(quad: XmlElement): LatLng[] {
  const tuples = textOf(quad, 'coordinates')
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .split(' ', 4);
  return tuples.map((tuple) => {
    const [lon, lat, , extra] = tuple.split(',');
    return { lat: extra ? NaN : toNumber(lat), lon: toNumber(lon) };
  });
}

function isConvex(corners: readonly LatLng[]): boolean {
  const turns = corners.map((a, index) => {
    const [b, c] = [corners[(index + 1) % 4]!, corners[(index + 2) % 4]!];
    return (b.lon - a.lon) * (c.lat - b.lat) - (b.lat - a.lat) * (c.lon - b.lon);
  });
  return turns.every((turn) => turn > 0) || turns.every((turn) => turn < 0);
}

function cornersOf(overlay: XmlElement): LatLng[] {
  const quad = childOf(overlay, 'latlonquad');
  return quad ? quadCorners(quad) : boxCorners(childOf(overlay, 'latlonbox'));
}

function toOverlay(overlay: XmlElement, kmz: Kmz, nearLon: number): MapOverlay {
  const href = textOf(overlay, 'icon', 'href');
  const image = kmz.entryAt(href);
  if (!image) refuseFile(`The image ${quote(href)} is not inside the KMZ. ${KMZ_ADVICE}`);

  const stated = cornersOf(overlay);
  const corners = stated.map(({ lat, lon }) => ({ lat, lon: longitudeNear(lon, nearLon) }));
  const inRange = ({ lat, lon }: LatLng) =>
    Math.abs(lat) <= HIGHEST_LATITUDE && Math.abs(lon) < 360;
  if (stated.length < 4 || !stated.every(inRange) || !isConvex(corners)) {
    refuseFile(`${quote(href)} has no usable corners in latitude and longitude. ${KMZ_ADVICE}`);
  }
  return { image, corners: corners as Corners };
}

/** The pictures of a KMZ map, lowest first and still packed. Throws `bad_file` or `too_large`. */
export function readMapFile(bytes: Uint8Array): MapOverlay[] {
  refuseIfOver(bytes.length, LIMITS.mapFileBytes, 'The map file');
  if (!isZip(bytes)) refuseFile(`This is not a KMZ file. ${KMZ_ADVICE}`);
  const kmz = openKmz(bytes, MOST_KML_BYTES);
  // Condes packs each course over the map as an SVG overlay.
  const overlays = descendantsOf(kmz.kml, 'groundoverlay').filter(
    (overlay) => !/\.svg$/i.test(textOf(overlay, 'icon', 'href')),
  );
  if (overlays.length === 0) refuseFile(`This KMZ holds no map image. ${KMZ_ADVICE}`);
  if (overlays.length > MOST_OVERLAYS) {
    throw new ApiError('too_large', `A map has at most ${MOST_OVERLAYS} images. Use larger tiles.`);
  }
  const nearLon = cornersOf(overlays[0]!)[0]?.lon ?? 0;
  return overlays
    .map((overlay) => ({ overlay, order: toNumber(textOf(overlay, 'draworder')) || 0 }))
    .sort((a, b) => a.order - b.order)
    .map(({ overlay }) => toOverlay(overlay, kmz, nearLon));
}
