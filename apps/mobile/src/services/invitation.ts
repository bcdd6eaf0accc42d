import { z } from 'zod';
import { deviceDocuments } from './documents';

const NAME = 'invitation';
const KEPT_FOR_MS = 3_600_000;
const invitationSchema = z.object({ code: z.string(), openedAt: z.number() });

/** A join link opened while signed out. It is stored, since a magic link may open a new tab. */
export const invitation = {
  remember: (code: string): void =>
    void deviceDocuments.write(NAME, { code, openedAt: Date.now() }),
  forget: (): void => deviceDocuments.remove(NAME),
  code(): string | undefined {
    const kept = deviceDocuments.read(NAME, invitationSchema);
    return kept && Date.now() - kept.openedAt < KEPT_FOR_MS ? kept.code : undefined;
  },
};
