import { z } from 'zod';

export const mapSettingsSchema = z.object({});
