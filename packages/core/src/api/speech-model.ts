// The speech-recognition model that the server hands out, and how a download is checked.
import { z } from 'zod';

export const speechModelSchema = z.object({ bytes: z.int().positive(), sha256: z.string().regex(/^[0-9a-f]{64}$/) });

export type SpeechModel = z.infer<typeof speechModelSchema>;
