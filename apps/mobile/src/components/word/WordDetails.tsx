// What the Word sheet shows: the headword, its meaning, its line and the five ratings.
import { variantOf } from '@song/core/language';
import { hasRoots } from '@song/core/lexicon/roots';
import type { Rating, VocabItem } from '@song/core/records/schema';
import { foldForm } from '@song/core/text/fold';
import type { Span } from '@song/core/timeline/span';
import type { WordTarget } from '@song/core/vocabulary/edits';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Meaning } from '@/components/word/Meaning';
import { PartOfSpeechLabel } from '@/components/word/PartOfSpeechLabel';
import { QuotedLine } from '@/components/word/QuotedLine';
import { RATING_NAMES, RatingRow } from '@/components/word/RatingRow';
import { Root } from '@/components/word/Root';
import { useKeys } from '@/hooks/use-keys';
import { playClip } from '@/services/audio/clips';
import { pronounce, stopSpeaking } from '@/services/audio/pronounce';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { undo } from '@/store/library-thunks';
import { selectItem, selectProfile, selectStatus } from '@/store/selectors';
import { editMeaning, rateWord } from '@/store/vocabulary-thunks';
import { afterPaint } from '@/utils/after-paint';

export interface WordSubject {
    /** The word as it is saved, or as it would be. */
    item: VocabItem;
    target: WordTarget;
    /** Where the word alone is sung, if that is known. Otherwise its line is played. */
    sung?: Span;
}

export interface WordDetailsHandle {
    /** Closes, keeping a meaning that is still being typed. */
    close: () => void;
}

interface WordDetailsProps {
    subject: WordSubject;
    /** False while it waits, hidden, for the first tap. */
    active: boolean;
    /** The height of the bar that Undo must stay above. */
    toastAbove?: number;
    onClose: () => void;
    ref: Ref<WordDetailsHandle>;
}

export function WordDetails({ subject, active, toastAbove, onClose, ref }: WordDetailsProps) {
    const { item, target, sung } = subject;
    const { id, lang, line, firstSongId } = item;
    const dispatch = useAppDispatch();
    const status = useAppSelector((state) => selectStatus(state, id));
    const own = useAppSelector((state) =>
        selectItem(state, id)?.meaningKind === 'own' ? selectItem(state, id) : null,
    );
    const accent = useAppSelector((state) => selectProfile(state)?.accent);
    const [typed, setTyped] = useState<{ id: string; text: string } | null>(null);
    const [silentId, setSilentId] = useState<string | null>(null);
    const draft = typed?.id === id ? typed.text : null;
    const shown = own ?? item;
    const forms = [...new Set(line.spans.map(({ offset, length }) => line.text.slice(offset, offset + length)))];
    const sungForm = forms.join(' … ');

    // These keep their identity, so that a new word redraws the sheet's text and none of its buttons.
    const speak = useLatestCallback(async () => {
        const heard = await pronounce({
            text: item.text,
            variant: variantOf(lang, accent),
            songId: firstSongId,
            ttsUri: item.ttsUri,
        });
        setSilentId(heard || (await playClip(firstSongId, sung ?? line)) ? null : id);
    });

    const playSung = useLatestCallback(async () => {
        if (!(await playClip(firstSongId, sung ?? line))) {
            await speak();
        }
    });

    const saveDraft = useLatestCallback(async () => {
        const saved =
            draft === null || draft === (shown.meaning ?? '') || (await dispatch(editMeaning(target, draft))) !== null;
        if (saved) {
            setTyped(null);
        }
        return saved;
    });

    const close = useLatestCallback(async () => {
        if (draft === null || (await saveDraft())) {
            stopSpeaking();
            onClose();
        }
    });

    const rate = useLatestCallback(async (rating: Rating) => {
        const step = (await saveDraft()) && (await dispatch(rateWord(target, rating)));
        if (!step) {
            return;
        }
        stopSpeaking();
        onClose();
        const name = rating === 'known' ? RATING_NAMES.known : `${rating} (${RATING_NAMES[rating]})`;
        showToast({
            message: `“${item.text}” saved as ${name}`,
            above: toastAbove,
            action: { label: 'Undo', onPress: () => dispatch(undo(step)) },
        });
    });

    useImperativeHandle(ref, () => ({ close }));

    useEffect(() => (active ? afterPaint(() => void speak()) : undefined), [active, id, speak]);

    useKeys(
        {
            1: () => rate('1'),
            2: () => rate('2'),
            3: () => rate('3'),
            4: () => rate('4'),
            k: () => rate('known'),
            escape: close,
        },
        { enabled: active, inSheet: true },
    );

    return (
        <>
            <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-2 px-4 pb-3">
                    <View className="flex-row items-start gap-1">
                        <View className="flex-1">
                            <Text
                                testID="headword"
                                role="heading"
                                aria-level={2}
                                variant={item.phraseText ? 'figure' : 'display'}
                                lang={lang}
                            >
                                {item.text}
                            </Text>
                            <View className="flex-row flex-wrap items-baseline gap-x-2">
                                <PartOfSpeechLabel pos={item.pos} />
                                <Text tone="muted">
                                    {foldForm(sungForm, lang) === foldForm(item.text, lang)
                                        ? ''
                                        : `sung as “${sungForm}”`}
                                </Text>
                                {hasRoots(lang) && <Root item={item} />}
                            </View>
                        </View>
                        <IconButton name="speaker" color="link" label="Pronounce" className="bg-card" onPress={speak} />
                        <IconButton name="close" color="muted" label="Close" className="-mr-2" onPress={close} />
                    </View>
                    {silentId === id && (
                        <Text role="status" variant="caption" tone="muted">
                            This device has no voice for the word. Connect to hear it.
                        </Text>
                    )}
                    <Meaning
                        item={shown}
                        draft={draft}
                        onDraft={(text) => setTyped(text === null ? null : { id, text })}
                        onSave={saveDraft}
                    />
                    <View className="flex-row items-center rounded-card bg-card py-2.5 pl-3.5 pr-1">
                        <View className="flex-1 gap-0.5">
                            <QuotedLine line={line} lang={lang} />
                            <Text tone="muted" lang={item.meaningLang}>
                                {item.phraseText && line.translation
                                    ? `Whole line: ${line.translation}`
                                    : line.translation}
                            </Text>
                        </View>
                        <IconButton name="note" color="link" label="Play as sung" onPress={playSung} />
                    </View>
                </View>
            </ScrollView>
            <View className="px-4 pb-4">
                <RatingRow status={status} onRate={rate} />
            </View>
        </>
    );
}
