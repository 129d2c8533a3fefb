// Asking the server to say one word or phrase.
import { z } from 'zod';

import { VARIANTS } from '../language';

const MAX_SPEECH_LENGTH = 200;

export const speechQuerySchema = z.object({
    variant: z.enum(VARIANTS),
    text: z
        .string()
        .trim()
        .min(1, 'There is nothing to say.')
        .max(MAX_SPEECH_LENGTH, `Only ${MAX_SPEECH_LENGTH} characters can be spoken at a time.`),
});
