/** The text itself is the cause, so trying again cannot help. The message is fit to show to a learner. */
export class UnsingableError extends Error {
    override name = 'UnsingableError';
}
