// Signing in by email or with Apple.
import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const EMAIL_HINT = 'Enter an email address such as name@example.com.';

export const emailSchema = z.string().trim().toLowerCase().max(254, EMAIL_HINT).pipe(z.email(EMAIL_HINT));
/** Codes get pasted with spaces or a dash in them. */
export const codeSchema = z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits of your code.`);

/** The address alone asks for a code; with the code it signs in. */
export const emailSignInSchema = z.object({ email: emailSchema, code: codeSchema.optional() });

export const appleSignInSchema = z.object({
    identityToken: z.string().min(1).max(4000),
    authorizationCode: z.string().min(1).max(1000),
    /** The app gave Apple this value's SHA-256, in hex. */
    nonce: z.string().min(16).max(200),
});

/** A server with no mail settings prints the code in its terminal. */
export const codeSentSchema = z.object({ delivery: z.enum(['email', 'terminal']) });
export const accountSchema = z.object({ id: z.uuid(), email: z.string().nullable() });
export const sessionSchema = z.object({ token: z.string(), account: accountSchema });

export type AppleSignIn = z.infer<typeof appleSignInSchema>;
export type CodeSent = z.infer<typeof codeSentSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Session = z.infer<typeof sessionSchema>;
