// The body of every refusal. `message` is fit to show a learner; `code` is for programs.
import { z } from 'zod';

export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
