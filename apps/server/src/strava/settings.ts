import { z } from 'zod';

export const stravaSettingsSchema = z.object({});
