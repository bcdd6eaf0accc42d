import { at } from '@orienteering/core/testing';
import { describe, expect, test, vi } from 'vitest';
import { addMap } from '../../src/maps/addMap.ts';
import { endJob, JobLost, LEASE_MS, saveTiles, takeJob } from '../../src/maps/tiling/jobs.ts';
import { MOST_ATTEMPTS } from '../../src/maps/tiling/worker.ts';
import { colourProbe, redKmz, whenTiled } from '../support/maps.ts';
import { createServer, startServer } from '../support/server.ts';

/** The server's own worker starts with its first request, so until then the queue is the test's. */
async function queuedMap() {
  const server = await startServer();
  const owner = await server.addUser();
  const { id } = await addMap(server, {
    ownerId: owner.id,
    name: 'Map',
    kmz: Buffer.from(await redKmz()),
  });
  return { server, owner, id };
}

describe('a tiling job', () => {
  test('goes to exactly one of several processes', async () => {
    const { server, id } = await queuedMap();
    const taken = await Promise.all(Array.from({ length: 8 }, () => takeJob(server)));
    expect(taken.filter(Boolean)).toEqual([{ mapId: id, attempt: 1 }]);
  });

  test('is taken over when its process falls silent, which can then write no more', async () => {
    const { server, owner, id } = await queuedMap();
    const silent = (await takeJob(server))!;
    const tile = { z: 1, x: 0, y: 0, image: Buffer.of(1), progress: 0.25 };
    await saveTiles(server, silent, [tile]);
    server.clock.now += LEASE_MS - 1;
    expect(await takeJob(server)).toBeUndefined();
    expect(await owner.api.getMap({ params: { id } })).toMatchObject({
      progress: 0.25,
      tiles: null,
    });

    server.clock.now += 1;
    const map = await whenTiled(owner.api, id);
    expect((await colourProbe(server, owner, map)(at(100, 100)))[3]).toBe(255);

    await expect(saveTiles(server, silent, [tile])).rejects.toThrow(JobLost);
    await expect(endJob(server, silent, { kind: 'failed', cause: 'Late' })).rejects.toThrow(
      JobLost,
    );
    expect(await owner.api.getMap({ params: { id } })).toEqual(map);
    expect(await server.db.selectFrom('map_uploads').select('map_id').execute()).toEqual([]);
  });

  test('is handed back at a shutdown, for another process to finish at once', async () => {
    const { server, owner, id } = await queuedMap();
    const leaving = await createServer({ beside: server });
    await leaving.app.ready();
    const attempts = () => server.db.selectFrom('map_jobs').select('attempt').execute();
    await vi.waitFor(async () => expect(await attempts()).toEqual([{ attempt: 1 }]), {
      interval: 1,
      timeout: 30_000,
    });
    await leaving.close();

    expect(await attempts()).toEqual([{ attempt: 0 }]);
    expect((await whenTiled(owner.api, id)).status).toBe('ready');
  });

  test('that keeps killing its process ends as failed', async () => {
    const { server, owner, id } = await queuedMap();
    for (let attempt = 0; attempt < MOST_ATTEMPTS; attempt++) {
      await takeJob(server);
      server.clock.now += LEASE_MS;
    }
    expect(await whenTiled(owner.api, id)).toMatchObject({
      status: 'failed',
      failure: expect.stringContaining('lower resolution'),
    });
  });
});
