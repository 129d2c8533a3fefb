// A failed call to our server. Its message is fit to show a learner.
export class ApiError extends Error {
    constructor(
        /** The server's code, or `unreachable`, `timeout`, `cancelled` or `bad-reply`. */
        readonly code: string,
        message: string,
        /** Null when the server gave no answer. */
        readonly status: number | null = null,
    ) {
        super(message);
    }
}

export function isOffline(error: unknown): boolean {
    return error instanceof ApiError && (error.code === 'unreachable' || error.code === 'timeout');
}
