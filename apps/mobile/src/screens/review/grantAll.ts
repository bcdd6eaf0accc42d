import type { Api, Review } from '@orienteering/core';

/** One at a time, from the latest reply: each grant reruns the race and may settle later misses. */
export async function grantAll(api: Api, runId: string, { nearMisses }: Review): Promise<void> {
  const granted = new Set<number>();
  for (;;) {
    const next = nearMisses.find(
      ({ seq, standing }) => standing === 'grantable' && !granted.has(seq),
    );
    if (!next) return;
    granted.add(next.seq);
    ({ nearMisses } = await api.grantControl({ params: { id: runId, seq: next.seq } }));
  }
}
