import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openAround, publish } from '@orienteering/core/testing';
import { expect, it, onTestFinished } from 'vitest';
import { Phone } from '../../apps/mobile/test/support/phone.ts';
import { startServer } from '../../apps/server/test/support/server.ts';
import { apiAt, enter } from '../support/clients.ts';

const { course, inputs, officialSplitsS } = JSON.parse(
  readFileSync(join(process.env.FIELD_DIR!, 'race-cases/real-highfield.json'), 'utf8'),
);

async function raceHighfield(punchRadiusM: number) {
  const server = await startServer();
  const url = await server.listen();
  const owner = await server.addUser({ premium: true });
  const event = await publish(owner, openAround(server.clock.now), { ...course, punchRadiusM });
  const runner = await server.addUser();
  const id = await enter(runner, event);
  const apiOf = () => apiAt(url, runner.token);
  const phone = new Phone({ userId: runner.id, now: server.clock.now, apiOf });
  onTestFinished(() => phone.close());

  await phone.start({ id, course: event.course });
  for (const { t, lat, lon, accuracyM } of inputs) {
    await phone.deliver([{ atMs: t * 1000, lat, lon, accuracyM }]);
  }
  await phone.engine.recorder.finish();
  await phone.engine.outbox.wake();
  const result = async () =>
    (await runner.api.getResults({ params: { id: event.id } })).results[0]!;
  return { id, owner: owner.api, result };
}

it('shows the real Highfield race as finished in 2,245 s with 17 of 17 controls', async () => {
  const result = await (await raceHighfield(15)).result();
  expect(result).toMatchObject({ status: 'finished', elapsedS: 2245, rank: 1, adjusted: false });
  expect(result.splits).toHaveLength(17);
});

it.each([10, 8, 5])(
  'finishes it at a radius of %i m once near misses are granted',
  async (radiusM) => {
    const { id, owner, result } = await raceHighfield(radiusM);
    expect((await result()).status).toBe('mispunch');

    const { nearMisses } = await owner.getReview({ params: { id } });
    for (const { seq, standing } of nearMisses) {
      if (standing === 'grantable') await owner.grantControl({ params: { id, seq } });
    }
    const { status, adjusted, splits } = await result();
    expect([status, adjusted, splits.length]).toEqual(['finished', true, 17]);
    for (const [seq, atS] of splits) {
      expect(Math.abs(atS - officialSplitsS[seq - 1]), `control ${seq}`).toBeLessThanOrEqual(15);
    }
  },
);
