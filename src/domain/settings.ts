import { z } from 'zod';

import { themeIndexSchema } from './wheelContent';

export const settingsSchema = z.object({
  defaultTheme: themeIndexSchema,
  sound: z.boolean(),
  haptics: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { defaultTheme: 0, sound: true, haptics: true };
