// Apple's key, token and revocation endpoints on loopback, as its documentation describes them.
import Fastify from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { randomUUID } from 'node:crypto';

import { sha256 } from '../hash';
import type { Cleanup } from './harness';

const ISSUER = 'https://appleid.apple.com';
const ids = { clientId: 'com.example.app', teamId: 'TEAM', keyId: 'KEY' };

export async function startApple(cleanup: Cleanup) {
    const theirs = await generateKeyPair('RS256');
    const ours = await generateKeyPair('ES256', { extractable: true });
    const unusedCodes = new Map<string, { sub: string; token: string }>();
    const revoked: string[] = [];

    const app = Fastify();
    app.addContentTypeParser(
        'application/x-www-form-urlencoded',
        { parseAs: 'string' },
        async (_request: unknown, text: string) => {
            const form = Object.fromEntries(new URLSearchParams(text));
            await jwtVerify(form.client_secret, ours.publicKey, {
                issuer: ids.teamId,
                subject: form.client_id,
                audience: ISSUER,
            });
            return form;
        },
    );
    app.get('/auth/keys', async () => ({ keys: [{ ...(await exportJWK(theirs.publicKey)), kid: 'a', alg: 'RS256' }] }));
    app.post<{ Body: { code: string } }>('/auth/token', async ({ body }, reply) => {
        const issued = unusedCodes.get(body.code);
        unusedCodes.delete(body.code);
        return issued
            ? { refresh_token: `refresh-${issued.sub}`, id_token: issued.token }
            : reply.status(400).send({ error: 'invalid_grant' });
    });
    app.post<{ Body: { token: string } }>('/auth/revoke', async ({ body }, reply) => {
        revoked.push(body.token);
        return reply.send();
    });
    const origin = await app.listen({ port: 0, host: '127.0.0.1' });
    cleanup.defer(() => app.close());

    /** What the app sends after Apple's sheet closes. */
    async function signIn(sub: string, claims: JWTPayload = {}, key = theirs.privateKey) {
        const nonce = randomUUID();
        const exp = Math.floor(Date.now() / 1000) + 600;
        const identityToken = await new SignJWT({
            iss: ISSUER,
            aud: ids.clientId,
            sub,
            exp,
            nonce: sha256(nonce),
            ...claims,
        })
            .setProtectedHeader({ alg: 'RS256', kid: 'a' })
            .sign(key);
        const authorizationCode = randomUUID();
        unusedCodes.set(authorizationCode, { sub, token: identityToken });
        return { identityToken, authorizationCode, nonce };
    }

    return { config: { ...ids, origin, privateKey: await exportPKCS8(ours.privateKey) }, signIn, revoked };
}
