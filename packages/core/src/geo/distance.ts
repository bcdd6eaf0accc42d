export interface LatLng {
  lat: number;
  lon: number;
}

/**
 * A point of the WGS84 ellipsoid in metres from the Earth's centre. Distances between such points
 * need no special case for the date line or the poles, and no trigonometry once converted.
 */
export interface EarthPoint {
  x: number;
  y: number;
  z: number;
}

const EQUATORIAL_RADIUS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const MEAN_DIAMETER_M = 2 * 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toEarthPoint({ lat, lon }: LatLng): EarthPoint {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalM = EQUATORIAL_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
  const fromAxisM = normalM * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxisM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: fromAxisM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: normalM * (1 - ECCENTRICITY_SQUARED) * sinLat,
  };
}

export function metresApart(a: EarthPoint, b: EarthPoint): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  const dz = a.z - b.z;
  const chordM = Math.sqrt(dx * dx + dy * dy + dz * dz);
  // Over a kilometre, chord and arc differ by a thousandth of a millimetre.
  if (chordM < 1000) return chordM;
  return MEAN_DIAMETER_M * Math.asin(Math.min(1, chordM / MEAN_DIAMETER_M));
}

export function distanceM(a: LatLng, b: LatLng): number {
  return metresApart(toEarthPoint(a), toEarthPoint(b));
}

export function metresFromSegment(point: EarthPoint, from: EarthPoint, to: EarthPoint): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const dz = to.z - from.z;
  const lengthSquared = dx * dx + dy * dy + dz * dz;
  const along = (point.x - from.x) * dx + (point.y - from.y) * dy + (point.z - from.z) * dz;
  const share = lengthSquared === 0 ? 0 : Math.max(0, Math.min(1, along / lengthSquared));
  return metresApart(point, {
    x: from.x + share * dx,
    y: from.y + share * dy,
    z: from.z + share * dz,
  });
}

export function legLengthsM(path: readonly LatLng[]): number[] {
  const points = path.map(toEarthPoint);
  return points.slice(1).map((point, index) => metresApart(points[index]!, point));
}

export function pathLengthM(path: readonly LatLng[]): number {
  return legLengthsM(path).reduce((sum, legM) => sum + legM, 0);
}

/** The point so many metres east and north of another. Meant for a few kilometres at most. */
export function offsetBy(origin: LatLng, eastM: number, northM: number): LatLng {
  const sinLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const squash = 1 - ECCENTRICITY_SQUARED * sinLat * sinLat;
  const normalM = EQUATORIAL_RADIUS_M / Math.sqrt(squash);
  const meridianM = (normalM * (1 - ECCENTRICITY_SQUARED)) / squash;
  const parallelM = normalM * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const lon = origin.lon + eastM / parallelM / RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + northM / meridianM / RADIANS_PER_DEGREE,
    lon: lon - 360 * Math.round(lon / 360),
  };
}
