// Gets a sign-in code to the learner: by SMTP, or in the terminal of a server that has none.
import { CODE_MINUTES, type CodeSent } from '@song/core/api/account';
import { createTransport } from 'nodemailer';

import type { Config } from '../config';

export interface Mailer extends CodeSent {
    sendCode(email: string, code: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function createMailer(mail: Config['mail']): Mailer {
    if (!mail) {
        return {
            delivery: 'terminal',
            sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
        };
    }
    const transport = createTransport({
        url: mail.url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        delivery: 'email',
        async sendCode(email, code) {
            await transport.sendMail({
                from: mail.from,
                to: { name: '', address: email },
                subject: `${code} is your sign-in code`,
                text: `Enter ${code} in the app to sign in. It works for ${CODE_MINUTES} minutes.\n\nIf you didn't ask for it, ignore this message.\n`,
            });
        },
    };
}
