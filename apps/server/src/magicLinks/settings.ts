import { z } from 'zod';
import { loginUrlSchema, settingsGroup } from '../settingsGroup.ts';

export const magicLinkSettingsSchema = settingsGroup(
  z.object({
    SMTP_URL: loginUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
    MAIL_FROM: z.string().includes('@'),
  }),
);
