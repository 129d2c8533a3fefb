// One-time sign-in codes: short-lived, with few tries each and few codes an hour.
import { CODE_LENGTH, CODE_MINUTES } from '@song/core/api/account';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import type { Db } from '../db/database';
import { signInCodes } from '../db/schema';
import { sha256 } from '../hash';
import { Refusal } from '../http/errors';

export const TRIES_PER_CODE = 5;
export const CODES_PER_HOUR = 5;

const now = sql`now()`;
const hashOf = (email: string, code: string) => sha256(`${email} ${code}`);

/** The new code replaces any earlier one. */
export async function issueCode(db: Db, email: string): Promise<string> {
    await db
        .delete(signInCodes)
        .where(and(lt(signInCodes.createdAt, sql`now() - interval '1 hour'`), lt(signInCodes.expiresAt, now)));
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const fresh = {
        codeHash: hashOf(email, code),
        tries: 0,
        expiresAt: sql`now() + make_interval(mins => ${CODE_MINUTES})`,
    };
    const issued = await db
        .insert(signInCodes)
        .values({ email, ...fresh })
        .onConflictDoUpdate({
            target: signInCodes.email,
            set: { ...fresh, sent: sql`${signInCodes.sent} + 1` },
            setWhere: lt(signInCodes.sent, CODES_PER_HOUR),
        })
        .returning({ email: signInCodes.email });
    if (issued.length === 0) {
        throw new Refusal(429, 'too_many_codes', 'Too many codes were sent to that address. Try again in an hour.');
    }
    return code;
}

export async function redeemCode(db: Db, email: string, code: string) {
    const forEmail = eq(signInCodes.email, email);
    // The try is counted before the code is compared, so guesses sent together get no extra tries.
    const counted = await db
        .update(signInCodes)
        .set({ tries: sql`${signInCodes.tries} + 1` })
        .where(and(forEmail, lt(signInCodes.tries, TRIES_PER_CODE), gt(signInCodes.expiresAt, now)))
        .returning({ email: signInCodes.email });
    if (counted.length === 0) {
        throw new Refusal(400, 'code_expired', 'That code no longer works. Ask for a new one.');
    }
    const redeemed = await db
        .delete(signInCodes)
        .where(and(forEmail, eq(signInCodes.codeHash, hashOf(email, code))))
        .returning({ email: signInCodes.email });
    if (redeemed.length === 0) {
        throw new Refusal(400, 'wrong_code', 'That code isn’t right. Check it and try again.');
    }
}
