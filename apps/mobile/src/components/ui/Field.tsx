// A labelled text input, with its hint or error beneath. Each has a cap, since laying out a huge paste hangs the app.
import { LONGEST_DRAFT } from '@song/core/api/jobs';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/context/theme-context';
import { classNames } from '@/utils/class-names';

interface FieldProps extends TextInputProps {
    label: string;
    hint?: string;
    error?: string | null;
}

export function Field({ label, hint, error, multiline, className, ...input }: FieldProps) {
    const colors = useColors();
    return (
        <View className="gap-1.5">
            <Text variant="label">{label}</Text>
            <TextInput
                aria-label={label}
                maxLength={LONGEST_DRAFT}
                multiline={multiline}
                textAlignVertical={multiline ? 'top' : 'center'}
                placeholderTextColor={colors.muted}
                // `p-3`, since an Android input ignores `px-*` and `py-*`.
                className={classNames(
                    'rounded-input border bg-input p-3 text-base text-ink',
                    error ? 'border-error' : 'border-border',
                    className,
                )}
                {...input}
            />
            {error || hint ? (
                <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'error' : 'muted'}>
                    {error || hint}
                </Text>
            ) : null}
        </View>
    );
}

interface SearchFieldProps {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
    const colors = useColors();
    return (
        <View className="min-h-11 flex-row items-center rounded-input border border-border bg-input pl-3">
            <Icon name="search" size={18} color="muted" />
            <TextInput
                aria-label={label}
                placeholder={label}
                maxLength={LONGEST_DRAFT}
                placeholderTextColor={colors.muted}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="min-w-0 flex-1 p-2.5 text-base text-ink web:outline-none"
            />
            {value ? (
                <IconButton
                    name="close"
                    size={18}
                    color="muted"
                    label="Clear search"
                    onPress={() => onChangeText('')}
                />
            ) : null}
        </View>
    );
}
