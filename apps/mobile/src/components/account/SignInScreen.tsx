// Signing in: an email address, then the code that was sent to it; or Apple.
import {
    CODE_LENGTH,
    CODE_MINUTES,
    codeSchema,
    emailSchema,
    type CodeSent,
    type Session,
} from '@song/core/api/account';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { leaveScreen } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/Toast';
import { useTask } from '@/hooks/use-task';
import { exchangeCode, requestCode } from '@/services/api/account';
import { startSession } from '@/store/account-thunks';
import { useAppDispatch } from '@/store/hooks';
import { parseField } from '@/utils/fields';

import { AppleButton } from './AppleButton';

function Heading({ title, detail }: { title: string; detail: string }) {
    return (
        <View className="gap-1.5">
            <Text role="heading" aria-level={2} variant="figure">
                {title}
            </Text>
            <Text tone="muted">{detail}</Text>
        </View>
    );
}

export function SignInScreen() {
    const dispatch = useAppDispatch();
    const task = useTask();
    const [email, setEmail] = useState('');
    const [code, setCode] = useState('');
    const [sent, setSent] = useState<(CodeSent & { to: string }) | null>(null);

    function sendCode() {
        task.run('send', async () => {
            const to = parseField(emailSchema, email);
            setSent({ ...(await requestCode(to)), to });
            setCode('');
            if (sent) {
                showToast({ message: 'A new code is on its way.' });
            }
        });
    }

    function signIn(getSession: () => Promise<Session | null>) {
        task.run('sign-in', async () => {
            const session = await getSession();
            if (session) {
                await dispatch(startSession(session));
                leaveScreen();
            }
        });
    }

    if (!sent) {
        return (
            <FormScreen>
                <Heading
                    title="Make your own songs"
                    detail="An account holds your credits and the songs you create. Everything else works without one."
                />
                <Field
                    key="email"
                    label="Email"
                    placeholder="name@example.com"
                    hint="You’ll get a one-time code. There is no password."
                    error={task.error}
                    value={email}
                    onChangeText={setEmail}
                    onSubmitEditing={sendCode}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="send"
                />
                <View className="gap-2.5">
                    <Button label="Send code" busy={task.running === 'send'} onPress={sendCode} />
                    <AppleButton onPress={signIn} />
                </View>
            </FormScreen>
        );
    }

    const submitCode = () => signIn(() => exchangeCode(sent.to, parseField(codeSchema, code)));
    function changeEmail() {
        task.clearError();
        setSent(null);
    }
    return (
        <FormScreen>
            <Heading
                title="Enter your code"
                detail={`${sent.delivery === 'email' ? 'Sent to' : 'For'} ${sent.to}. It works for ${CODE_MINUTES} minutes.`}
            />
            {sent.delivery === 'terminal' && (
                <Notice message="This server sends no email. The code is printed in the terminal where it runs." />
            )}
            <Field
                key="code"
                label="Code"
                placeholder={`${CODE_LENGTH} digits`}
                error={task.error}
                value={code}
                onChangeText={setCode}
                onSubmitEditing={submitCode}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
            />
            <View className="gap-2.5">
                <Button label="Sign in" busy={task.running === 'sign-in'} onPress={submitCode} />
                <View className="flex-row flex-wrap justify-between gap-x-4">
                    <TextButton label="Send a new code" disabled={task.running !== null} onPress={sendCode} />
                    <TextButton label="Change email" onPress={changeEmail} />
                </View>
            </View>
        </FormScreen>
    );
}
