/** Settles as `work` does, or rejects as soon as `signal` aborts. */
export function unlessCancelled<Result>(signal: AbortSignal, work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        const cancel = () => reject(new Error('Cancelled.'));
        signal.addEventListener('abort', cancel);
        if (signal.aborted) {
            cancel();
        }
        work.then(resolve, reject).finally(() => signal.removeEventListener('abort', cancel));
    });
}
