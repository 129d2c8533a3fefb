// Checks a form's field with the schema that the server uses.
import type { ZodType } from 'zod';

export function fieldError(schema: ZodType, value: unknown): string | null {
    return schema.safeParse(value).error?.issues[0].message ?? null;
}

/** Throws the message to show. */
export function parseField<Value>(schema: ZodType<Value>, value: unknown): Value {
    const parsed = schema.safeParse(value);
    if (!parsed.success) {
        throw new Error(parsed.error.issues[0].message);
    }
    return parsed.data;
}
