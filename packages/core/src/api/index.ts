import { accountRoutes } from './account.ts';
import { billingRoutes } from './billing.ts';
import { courseRoutes } from './courses.ts';
import { eventRoutes } from './events.ts';
import { mapRoutes, type CourseMap } from './maps.ts';
import { metaRoutes } from './meta.ts';
import type { RouteInput, RouteReply } from './route.ts';
import { runRoutes } from './runs.ts';
import { stravaRoutes } from './strava.ts';

export * from './account.ts';
export * from './billing.ts';
export * from './courses.ts';
export * from './errors.ts';
export * from './events.ts';
export * from './live.ts';
export * from './maps.ts';
export * from './meta.ts';
export * from './route.ts';
export * from './runs.ts';
export * from './strava.ts';

export const routes = {
  ...metaRoutes,
  ...accountRoutes,
  ...courseRoutes,
  ...eventRoutes,
  ...runRoutes,
  ...mapRoutes,
  ...stravaRoutes,
  ...billingRoutes,
};

export type RouteName = keyof typeof routes;
export type InputOf<Name extends RouteName> = RouteInput<(typeof routes)[Name]>;
export type ReplyOf<Name extends RouteName> = RouteReply<(typeof routes)[Name]>;

type Call<Name extends RouteName> = keyof InputOf<Name> extends never
  ? () => Promise<ReplyOf<Name>>
  : (input: InputOf<Name>) => Promise<ReplyOf<Name>>;

/**
 * The one client interface, over HTTP or the in-memory fake. A call rejects with an `ApiError`
 * or an `UnreachableError`.
 */
export type Api = { [Name in RouteName]: Call<Name> } & {
  uploadMap(file: { name: string; bytes: Uint8Array }): Promise<CourseMap>;
};
