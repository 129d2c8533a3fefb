// Corrects one line of an imported song.
import { MAX_LINE_LENGTH } from '@song/core/import/heard-lines';
import type { Line } from '@song/core/song/schema';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useTask } from '@/hooks/use-task';
import { playClip } from '@/services/audio/clips';

interface LineSheetProps {
    line: Line;
    onSave: (edit: { text: string; translation: string }) => Promise<void>;
    onDelete: () => Promise<void>;
    onClose: () => void;
}

export function LineSheet({ line, onSave, onDelete, onClose }: LineSheetProps) {
    const written = line.glossed ? '' : line.translation;
    const [text, setText] = useState(line.text);
    const [translation, setTranslation] = useState(written);
    const { running, error, run } = useTask();
    const save = () => run('save', () => onSave({ text, translation }));
    // Closing keeps what was typed, unless it has just been refused.
    const close = (text === line.text && translation === written) || error ? onClose : save;
    return (
        <Sheet open title={`Line ${line.index + 1}`} onClose={close}>
            <Field
                label="Lyrics"
                value={text}
                maxLength={MAX_LINE_LENGTH}
                autoCorrect={false}
                multiline
                blurOnSubmit
                error={error}
                onChangeText={setText}
                onSubmitEditing={save}
            />
            <Field
                label="Translation"
                hint="Leave it empty to translate word by word."
                value={translation}
                maxLength={MAX_LINE_LENGTH}
                multiline
                blurOnSubmit
                onChangeText={setTranslation}
                onSubmitEditing={save}
            />
            <View className="-my-2 items-start">
                <TextButton icon="play" label="Play this line" onPress={() => playClip(line.songId, line)} />
            </View>
            <View className="flex-row gap-2.5">
                <Button
                    grow
                    kind="danger"
                    label="Delete line"
                    busy={running === 'delete'}
                    onPress={() => run('delete', onDelete)}
                />
                <Button grow label="Save" busy={running === 'save'} onPress={save} />
            </View>
        </Sheet>
    );
}
