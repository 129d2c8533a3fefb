// A word's meaning, which says when it is uncertain, and can be edited in place.
import { MAX_MEANING_LENGTH, type VocabItem } from '@song/core/records/schema';
import { useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

export const MEANING_NOTES: Record<VocabItem['meaningKind'], string | null> = {
    exact: null,
    approximate: 'Approximate meaning',
    english: 'In English: there is none in your language yet',
    own: 'Your own meaning',
};

interface MeaningProps {
    item: Pick<VocabItem, 'meaning' | 'meaningKind' | 'meaningLang'>;
    /** The text being typed, or null when it isn't being edited. */
    draft: string | null;
    onDraft: (draft: string | null) => void;
    onSave: () => Promise<unknown>;
}

export function Meaning({ item: { meaning, meaningKind, meaningLang }, draft, onDraft, onSave }: MeaningProps) {
    const [saving, setSaving] = useState(false);
    const edit = useLatestCallback(() => onDraft(meaning ?? ''));

    async function save() {
        setSaving(true);
        await onSave();
        setSaving(false);
    }

    if (draft !== null) {
        return (
            <View>
                <Field
                    autoFocus
                    label="Your meaning"
                    value={draft}
                    maxLength={MAX_MEANING_LENGTH}
                    enterKeyHint="done"
                    onChangeText={onDraft}
                    onSubmitEditing={save}
                />
                <View className="flex-row justify-end gap-5">
                    <TextButton label="Cancel" tone="muted" onPress={() => onDraft(null)} />
                    <TextButton label="Save meaning" disabled={saving} onPress={save} />
                </View>
            </View>
        );
    }
    const note = meaning && MEANING_NOTES[meaningKind];
    return (
        <View className="flex-row items-center">
            <View className="flex-1">
                <Text
                    testID="meaning"
                    variant="meaning"
                    tone={meaning ? 'ink' : 'muted'}
                    lang={meaning && meaningKind !== 'english' ? meaningLang : 'en'}
                >
                    {meaning ?? 'No meaning yet'}
                </Text>
                {note ? (
                    <Text variant="caption" tone="muted">
                        {note}
                    </Text>
                ) : null}
            </View>
            <IconButton
                name="edit"
                size={18}
                color="muted"
                className="-mr-2"
                label={meaning ? 'Edit meaning' : 'Add a meaning'}
                onPress={edit}
            />
        </View>
    );
}
