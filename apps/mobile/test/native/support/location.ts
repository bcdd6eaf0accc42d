import type { LatLng } from '@orienteering/core';
import type { LocationObject, LocationOptions } from 'expo-location';

// expo-location and expo-task-manager, on a phone whose settings and position a test controls.

type Task = (body: {
  data: { locations: LocationObject[] } | null;
  error: unknown;
}) => Promise<void>;

const ALL_ALLOWED = {
  servicesOn: true,
  foreground: { granted: true, canAskAgain: true } as object,
  background: { granted: true, canAskAgain: true },
};

export const phone = { ...ALL_ALLOWED, isTracking: false };
const watchers = new Set<(location: LocationObject) => void>();
const tasks: Task[] = [];

export function resetPhone(settings: Partial<typeof ALL_ALLOWED> = {}): void {
  Object.assign(phone, ALL_ALLOWED, settings);
}

export function locationAt({ lat, lon }: LatLng, timestamp: number, accuracy = 5): LocationObject {
  const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { timestamp, coords: { latitude: lat, longitude: lon, accuracy, ...unknown } };
}

export const isWatched = (): boolean => watchers.size > 0;

export function reportToWatchers(location: LocationObject): void {
  for (const watcher of watchers) watcher(location);
}

/** As the system does: only while updates are on, and only to a task that has been defined. */
export async function deliverToTask(locations: LocationObject[]): Promise<void> {
  if (phone.isTracking) await tasks[0]!({ data: { locations }, error: null });
}

export const taskManager = { defineTask: (_name: string, task: Task) => tasks.push(task) };

export const location = {
  Accuracy: { Highest: 5, BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: async () => phone.servicesOn,
  getForegroundPermissionsAsync: async () => phone.foreground,
  getBackgroundPermissionsAsync: async () => phone.background,
  requestForegroundPermissionsAsync: async () => (phone.foreground = ALL_ALLOWED.foreground),
  requestBackgroundPermissionsAsync: async () => (phone.background = ALL_ALLOWED.background),
  getCurrentPositionAsync: jest.fn(),
  async watchPositionAsync(options: LocationOptions, watcher: (location: LocationObject) => void) {
    // As on an Android phone whose owner keeps Google's network location off.
    if (options.mayShowUserSettingsDialog !== false) throw new Error('Unsatisfied settings');
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  },
  hasStartedLocationUpdatesAsync: async () => phone.isTracking,
  startLocationUpdatesAsync: jest.fn(async () => void (phone.isTracking = true)),
  stopLocationUpdatesAsync: jest.fn(async () => void (phone.isTracking = false)),
};
