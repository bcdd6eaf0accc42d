import { z } from 'zod';

export const billingSettingsSchema = z.object({});
