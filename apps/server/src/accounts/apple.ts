// Sign in with Apple: checks an identity token, trades the code for a refresh token, and revokes that token.
import type { AppleSignIn } from '@song/core/api/account';
import { createRemoteJWKSet, decodeJwt, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../config';
import { sha256 } from '../hash';
import { Refusal } from '../http/errors';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 4000;

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string(), email: z.string().optional() });
const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const failureSchema = z.object({ error: z.string() });

const rejected = () => new Refusal(400, 'apple_rejected', 'Apple couldn’t confirm that sign-in. Try again.');

/** jose reports a bad token and a failure to fetch Apple's keys through the same family of errors. */
const blamesToken = (error: unknown) =>
    error instanceof errors.JOSEError &&
    !['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(error.code);

export type Apple = ReturnType<typeof createApple>;

export function createApple({ origin, clientId, teamId, keyId, privateKey }: NonNullable<Config['apple']>) {
    const keys = createRemoteJWKSet(new URL('/auth/keys', origin), { timeoutDuration: TIMEOUT_MS });

    async function post(path: string, fields: Record<string, string>) {
        const secret = await new SignJWT()
            .setProtectedHeader({ alg: 'ES256', kid: keyId })
            .setIssuer(teamId)
            .setSubject(clientId)
            .setAudience(ISSUER)
            .setIssuedAt()
            .setExpirationTime('5m')
            .sign(await importPKCS8(privateKey, 'ES256'));
        return fetch(new URL(path, origin), {
            method: 'POST',
            body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
    }

    async function readClaims({ identityToken, nonce }: AppleSignIn) {
        const { payload } = await jwtVerify(identityToken, keys, {
            algorithms: ['RS256'],
            issuer: ISSUER,
            audience: clientId,
            requiredClaims: ['exp'],
        }).catch((error: unknown) => {
            throw blamesToken(error) ? rejected() : error;
        });
        const claims = claimsSchema.safeParse(payload).data;
        if (claims?.nonce !== sha256(nonce)) {
            throw rejected();
        }
        return claims;
    }

    return {
        /** Apple accepts each code once, which also stops a sign-in from being replayed. */
        async verify(signIn: AppleSignIn) {
            const { sub, email } = await readClaims(signIn);
            const response = await post('/auth/token', {
                grant_type: 'authorization_code',
                code: signIn.authorizationCode,
            });
            const body: unknown = await response.json();
            if (!response.ok) {
                const { error } = failureSchema.parse(body);
                throw error === 'invalid_grant' ? rejected() : new Error(`Apple refused the code: ${error}`);
            }
            const tokens = tokensSchema.parse(body);
            if (decodeJwt(tokens.id_token).sub !== sub) {
                throw rejected();
            }
            return { identity: `apple:${sub}`, email, appleRefreshToken: tokens.refresh_token };
        },

        async revoke(token: string) {
            const response = await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
            if (!response.ok) {
                throw new Error(`Apple answered a revocation with ${response.status}`);
            }
        },
    };
}
