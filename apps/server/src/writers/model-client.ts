// Asks an OpenAI-compatible model server (llama.cpp, Ollama) for JSON of a given shape.
import { LANGUAGE_NAMES, type Language } from '@song/core/language';
import { z } from 'zod';

import type { Config } from '../config';

const TIMEOUT_MS = 150_000;
const MOST_TOKENS = 2000;

const completionSchema = z.object({
    choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});

export interface Question<Answer> {
    instructions: string;
    /** Sent as JSON in a message of its own, so that a learner's text is never part of the instructions. */
    data: object;
    answer: z.ZodType<Answer>;
    temperature: number;
}

/** Null when the model's answer has the wrong shape. Throws when the server fails. */
export type AskModel = <Answer>(question: Question<Answer>) => Promise<Answer | null>;

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/** A language as a prompt names it. */
export const nameOf = (lang: Language) => LANGUAGE_NAMES[lang].english;

export function createModelClient({ url, model, key }: NonNullable<Config['writer']>): AskModel {
    const endpoint = `${url.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;

    return async ({ instructions, data, answer, temperature }) => {
        const response = await fetch(endpoint, {
            method: 'POST',
            headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
            signal: AbortSignal.timeout(TIMEOUT_MS),
            body: JSON.stringify({
                model,
                temperature,
                max_tokens: MOST_TOKENS,
                response_format: {
                    type: 'json_schema',
                    json_schema: { name: 'answer', schema: z.toJSONSchema(answer) },
                },
                messages: [
                    { role: 'system', content: instructions },
                    // Model servers read `<|im_end|>` and its like as the end of a turn, wherever it stands.
                    { role: 'user', content: JSON.stringify(data).replaceAll('<', '\\u003c') },
                ],
            }),
        });
        if (!response.ok) {
            throw new Error(`The model server answered ${response.status}: ${(await response.text()).slice(0, 300)}`);
        }
        const { content } = completionSchema.parse(await response.json()).choices[0].message;
        return answer.safeParse(parseJson(content)).data ?? null;
    };
}
