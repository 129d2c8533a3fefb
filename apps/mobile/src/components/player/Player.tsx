// A song that is on the device: its lyrics, dock and sheets.
import type { Song, SongPackage } from '@song/core/song/schema';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Dock } from '@/components/player/Dock';
import { EndSheet } from '@/components/player/EndSheet';
import { Lyrics } from '@/components/player/Lyrics';
import { OptionsSheet } from '@/components/player/OptionsSheet';
import { PhraseBar } from '@/components/player/PhraseBar';
import { PlayerSession } from '@/components/player/session';
import { useAutoAdd } from '@/components/player/use-auto-add';
import { usePlayback } from '@/components/player/use-playback';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ReadySheet } from '@/components/ui/ReadySheet';
import { COLUMN } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { hideToast } from '@/components/ui/Toast';
import { WordDetails, type WordDetailsHandle } from '@/components/word/WordDetails';
import { useKnownPercent } from '@/hooks/use-known-percent';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { setPreferences } from '@/store/preference-thunks';
import { selectPreferences, selectStandings } from '@/store/selectors';
import { useSignal, useSignalPart } from '@/utils/signal';

interface PartProps {
    session: PlayerSession;
}

function Title({ song }: { song: Song }) {
    const known = useKnownPercent(song);
    return (
        <>
            <Text role="heading" aria-level={1} variant="title" lang={song.lang} numberOfLines={1}>
                {song.title}
            </Text>
            <Text variant="caption" tone="muted">
                {song.level} · {known}% known
            </Text>
        </>
    );
}

function Options() {
    const [open, setOpen] = useState(false);
    return (
        <>
            <IconButton name="options" label="Player options" onPress={() => setOpen(true)} />
            {open && <OptionsSheet onClose={() => setOpen(false)} />}
        </>
    );
}

function Notices({ session, onRetry }: PartProps & { onRetry: () => void }) {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    const failed = useSignalPart(session.playback.phase, (phase) => phase === 'failed');
    const hintSeen = useAppSelector((state) => selectPreferences(state).hintSeen);
    // A learner with a card needs no hint. It goes at the next visit, so that the lyrics don't jump in this one.
    const [hadCards] = useState(() => [...selectStandings(store.getState()).values()].some(({ due }) => due !== null));
    if (!failed && (hintSeen || hadCards)) {
        return null;
    }
    return (
        <View className={`px-4 pb-1 pt-3 ${COLUMN}`}>
            {failed ? (
                <Notice
                    kind="error"
                    message="This song’s audio won’t load."
                    action={{ label: 'Retry', onPress: onRetry }}
                />
            ) : (
                <Notice
                    message="Tap a word for its meaning. Hold and drag to save a phrase."
                    action={{ label: 'Got it', onPress: () => dispatch(setPreferences({ hintSeen: true })) }}
                />
            )}
        </View>
    );
}

function Bottom({ session }: PartProps) {
    const { bottom } = useSafeAreaInsets();
    const selection = useSignal(session.selection);
    return (
        <View className="border-t border-border" style={{ paddingBottom: bottom }}>
            <View className={COLUMN} onLayout={(event) => session.dockHeight.set(event.nativeEvent.layout.height)}>
                <View aria-hidden={selection !== null} className={selection ? 'px-4 pb-1 web:invisible' : 'px-4 pb-1'}>
                    <Dock session={session} />
                </View>
                {selection && <PhraseBar session={session} selection={selection} />}
            </View>
        </View>
    );
}

function Lookup({ session }: PartProps) {
    const { open, subject } = useSignal(session.lookup);
    const dockHeight = useSignal(session.dockHeight);
    const details = useRef<WordDetailsHandle>(null);

    // An earlier word's Undo would lie over the sheet.
    useEffect(() => (open ? hideToast() : undefined), [open]);

    return (
        subject && (
            <ReadySheet open={open} label="Word" onClose={() => details.current?.close()}>
                <WordDetails
                    ref={details}
                    subject={subject}
                    active={open}
                    toastAbove={dockHeight}
                    onClose={session.closeLookup}
                />
            </ReadySheet>
        )
    );
}

function Ending({ session }: PartProps) {
    const [closed, setClosed] = useState(false);
    return !closed && <EndSheet session={session} onClose={() => setClosed(true)} />;
}

function WhenEnded({ session }: PartProps) {
    const ended = useSignalPart(session.playback.phase, (phase) => phase === 'ended');
    return ended && <Ending session={session} />;
}

interface PlayerProps {
    pack: SongPackage;
    startMs: number;
    onRetry: () => void;
}

export function Player({ pack, startMs, onRetry }: PlayerProps) {
    const [session] = useState(() => new PlayerSession(pack, startMs));
    usePlayback(session);
    useAutoAdd(session);
    // A message about this song would float over the next screen.
    useEffect(() => hideToast, []);
    return (
        <View className="flex-1">
            <Header back title={<Title song={pack.song} />} right={<Options />} />
            <View role="main" className="flex-1">
                <Notices session={session} onRetry={onRetry} />
                <Lyrics session={session} />
                <Bottom session={session} />
            </View>
            <Lookup session={session} />
            <WhenEnded session={session} />
        </View>
    );
}
