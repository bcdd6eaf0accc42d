import { z } from 'zod';
import { settingsGroup } from '../settingsGroup.ts';

export const magicLinkSettingsSchema = settingsGroup(
  z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string().includes('@') }),
);
