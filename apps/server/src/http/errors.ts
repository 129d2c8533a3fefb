// Turns every failure into `{ code, message }`, with a message that a learner can act on.
import type { ApiErrorBody } from '@song/core/api/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
    }
}

export const notFound = (thing: string) => new Refusal(404, 'not_found', `That ${thing} doesn’t exist.`);

const BY_STATUS: Record<number, ApiErrorBody> = {
    404: { code: 'not_found', message: 'That address doesn’t exist.' },
    413: { code: 'too_large', message: 'That request is too large.' },
    415: { code: 'not_json', message: 'Send the request as JSON.' },
    416: { code: 'bad_range', message: 'That part of the file doesn’t exist.' },
    429: { code: 'too_many_requests', message: 'Too many requests. Wait a minute and try again.' },
};

function toRefusal(error: FastifyError): Refusal {
    if (error instanceof Refusal) {
        return error;
    }
    const status = error.statusCode ?? 500;
    if (hasZodFastifySchemaValidationErrors(error)) {
        const { instancePath, message = 'Invalid input' } = error.validation[0];
        // Our schemas word their own messages as sentences. The library's need the field's name.
        const named = message.endsWith('.') ? message : `${instancePath.slice(1) || 'Request'}: ${message}`;
        return new Refusal(400, 'invalid', named);
    }
    if (status >= 500) {
        return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
    }
    const { code, message } = BY_STATUS[status] ?? { code: 'invalid', message: 'That request couldn’t be read.' };
    return new Refusal(status, code, message);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    const { status, code, message } = toRefusal(error);
    if (code === 'server_error') {
        request.log.error(error);
    }
    void reply.status(status).type('application/json').header('cache-control', 'no-store').send({ code, message });
}
