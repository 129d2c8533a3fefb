import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createMailer } from './mailer';

it('sends the code through SMTP, and reports a refused address', async () => {
    const received: { to: string[]; message: string }[] = [];
    const smtp = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        disabledCommands: ['STARTTLS'],
        onRcptTo: ({ address }, _session, done) =>
            done(address.startsWith('nobody') ? new Error('No such user') : null),
        async onData(stream, { envelope }, done) {
            received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
            done();
        },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtp.close());
    const { port } = smtp.server.address() as AddressInfo;
    const mailer = createMailer({ url: `smtp://127.0.0.1:${port}`, from: 'songs@example.com' });

    await mailer.sendCode("o'brien+songs@example.com", '012345');
    expect(received).toEqual([{ to: ["o'brien+songs@example.com"], message: expect.stringContaining('Enter 012345') }]);
    await expect(mailer.sendCode('nobody@example.com', '012345')).rejects.toThrow('No such user');
});
