import { z } from 'zod';
import { idSchema } from '../text';

export const pingPresetSchema = z.enum(['around', 'meet', 'welcome'], {
  error: 'Choose one of the three pings.',
});
export type PingPresetId = z.infer<typeof pingPresetSchema>;

export const PING_WORDS = {
  around: 'When are you around?',
  meet: "Let's meet",
  welcome: 'Welcome back!',
} as const satisfies Record<PingPresetId, string>;

export const pingSchema = z.object({ toId: idSchema, presetId: pingPresetSchema });
export type Ping = z.infer<typeof pingSchema>;
