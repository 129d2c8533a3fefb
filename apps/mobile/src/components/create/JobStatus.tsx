// What Home shows under a song that isn't ready: that it is being made, or why it failed, with Retry.
import { SONG_COST } from '@song/core/api/credits';
import type { SongRecord } from '@song/core/records/schema';
import { router } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useColors } from '@/context/theme-context';
import { useTask } from '@/hooks/use-task';
import { selectAccount, selectBalance } from '@/store/account-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retrySong } from '@/store/job-thunks';

export function JobStatus({ song }: { song: SongRecord }) {
    const dispatch = useAppDispatch();
    const signedOut = useAppSelector(selectAccount) === null;
    const short = (useAppSelector(selectBalance) ?? SONG_COST) < SONG_COST;
    const colors = useColors();
    const task = useTask();
    const failed = song.state === 'failed' && !task.running;

    function wayForward() {
        if (signedOut) {
            return { label: 'Sign in', onPress: () => router.push('/sign-in') };
        }
        if (short) {
            return { label: 'Buy Credits', onPress: () => router.push('/store') };
        }
        return { label: 'Retry', onPress: () => task.run('retry', () => dispatch(retrySong(song.id))) };
    }

    if (!failed && !signedOut) {
        return (
            <View role="status" className="flex-row items-center gap-2">
                <ActivityIndicator aria-hidden size="small" color={colors.link} />
                <Text tone="muted">Generating…</Text>
            </View>
        );
    }
    return (
        <View className="-mb-2.5 items-start">
            <Text role="status" tone={failed ? 'error' : 'muted'}>
                {failed ? (task.error ?? song.error) : 'Sign in to get this song.'}
            </Text>
            <TextButton {...wayForward()} />
        </View>
    );
}
