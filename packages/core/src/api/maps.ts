import { z } from 'zod';
import { idSchema, instantSchema, latLngShape } from '../fields.ts';
import { acknowledgementSchema, idParams, type RouteTable } from './route.ts';

export const boundsSchema = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

/** Web Mercator tiles of 256 pixels. */
export const tileRangeSchema = z.object({
  bounds: boundsSchema,
  minZoom: z.int(),
  maxZoom: z.int(),
});
export type TileRange = z.infer<typeof tileRangeSchema>;

/** An organiser's own map. */
export const mapSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z.enum(['processing', 'ready', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  /** Why it failed, in words for the organiser. */
  failure: z.string().nullable(),
  /** Null until it is ready. */
  tiles: tileRangeSchema.nullable(),
  createdAt: instantSchema,
});
export type CourseMap = z.infer<typeof mapSchema>;

export const placeSchema = z.object({ name: z.string(), country: z.string(), ...latLngShape });
export type Place = z.infer<typeof placeSchema>;

/** These carry bytes, not JSON. Each needs a token; a tile with nothing on it is a 204. */
export const MAP_UPLOAD_PATH = '/maps';
export const MAP_UPLOAD_TYPE = 'application/vnd.google-earth.kmz';
export const MAP_TILE_PATH = '/maps/:id/tiles/:z/:x/:y';
export const BASE_TILE_PATH = '/base-tiles/:z/:x/:y';

/** The name is usually a file's, which the organiser did not type, so it is tidied, not refused. */
export const mapUploadQuerySchema = z.object({
  name: z
    .string()
    .overwrite(
      (name) =>
        name
          .slice(0, 60)
          .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
          .trim() || 'Map',
    )
    .default('Map'),
});

export const mapRoutes = {
  listMaps: {
    method: 'GET',
    path: '/maps',
    summary: "The user's own maps",
    reply: z.object({ maps: z.array(mapSchema) }),
  },
  getMap: {
    method: 'GET',
    path: '/maps/:id',
    summary: 'A map and how far its tiling has come',
    params: idParams,
    reply: mapSchema,
  },
  deleteMap: {
    method: 'DELETE',
    path: '/maps/:id',
    summary: 'Delete a map that no course uses',
    params: idParams,
    reply: acknowledgementSchema,
  },
  searchPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'Towns and villages by the start of their name, or pasted coordinates',
    query: z.object({ q: z.string().trim().min(1).max(200) }),
    reply: z.object({ places: z.array(placeSchema) }),
  },
} as const satisfies RouteTable;
