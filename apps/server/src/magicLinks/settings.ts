import { z } from 'zod';

export const magicLinkSettingsSchema = z.object({});
