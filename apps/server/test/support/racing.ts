import { isApiError, LIMITS } from '@orienteering/core';
import type { Api, Fix, RaceEvent, RunEnd } from '@orienteering/core';
import { squareRun } from '@orienteering/core/testing';

export { openFor, publish } from '@orienteering/core/testing';

export interface Person {
  id: string;
  api: Api;
}

/** The code that a call is refused with, or `ok`. */
export function outcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error) => (isApiError(error) ? error.code : Promise.reject(error)),
  );
}

export function follow({ api }: Person, { id, code }: RaceEvent): Promise<RaceEvent> {
  return api.follow({ params: { id }, body: { code } });
}

export type Phone = Awaited<ReturnType<typeof register>>;

/** Registers, and gives each upload that a phone with this track would make. */
export async function register(
  { api }: Person,
  event: RaceEvent,
  fixes: Fix[] = squareRun(),
  recordingId = 'phone',
) {
  const { myRun } = await api.register({ params: { id: event.id }, body: { code: event.code } });
  const params = { id: myRun!.id };
  const size = LIMITS.pointsPerChunk;
  const endedAtMs = fixes.at(-1)?.atMs ?? 0;
  const chunkCount = Math.ceil(fixes.length / size);
  const end = { recordingId, endedAtMs, finishMs: endedAtMs, chunkCount, actions: [] };

  const phone = {
    params,
    chunkCount,
    start: (startedAt = event.opensAt) =>
      api.startRun({ params, body: { recordingId, startedAt } }),
    punch(seq: number, atS: number, qrText?: string) {
      const punch = {
        recordingId,
        controlId: event.course.controls[seq - 1]!.id,
        atMs: atS * 1000,
      };
      const method = qrText ? 'qr' : 'gps';
      return api.uploadPunch({ params, body: { ...punch, method, qrText, distanceM: null } });
    },
    chunk(index: number) {
      const points = fixes.slice(index * size, (index + 1) * size);
      return api.uploadTrack({ params, body: { recordingId, index, points } });
    },
    async track() {
      for (let index = 0; index < chunkCount; index++) await phone.chunk(index);
    },
    finish: (changes?: Partial<RunEnd>) => api.finishRun({ params, body: { ...end, ...changes } }),
    quit: () => api.quitRun({ params, body: { ...end, finishMs: null } }),
    run: () => api.getRun({ params }),
    /** Everything from the start to the last chunk. */
    async race(startedAt?: number) {
      await phone.start(startedAt);
      await phone.finish();
      await phone.track();
      return phone.run();
    },
  };
  return phone;
}

export async function race(person: Person, event: RaceEvent, fixes?: Fix[]): Promise<Phone> {
  const phone = await register(person, event, fixes);
  await phone.race();
  return phone;
}

/** The square run, with every time multiplied. */
export function squareRunAt(pace: number): Fix[] {
  return squareRun().map((fix) => ({ ...fix, atMs: Math.round(fix.atMs * pace) }));
}
