// Picks one of the 20 languages, by its English name or its own.
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@song/core/language';
import { searchFold } from '@song/core/text/fold';
import { useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface LanguageSheetProps {
    title: string;
    value: Language | null;
    onPick: (lang: Language) => void;
    onClose: () => void;
}

function matching(query: string): Language[] {
    const wanted = searchFold(query.trim());
    return LANGUAGES.filter((lang) =>
        Object.values(LANGUAGE_NAMES[lang]).some((name) => searchFold(name).includes(wanted)),
    ).sort((a, b) => (LANGUAGE_NAMES[a].english < LANGUAGE_NAMES[b].english ? -1 : 1));
}

export function LanguageSheet({ title, value, onPick, onClose }: LanguageSheetProps) {
    const [query, setQuery] = useState('');
    const languages = matching(query);
    return (
        <Sheet
            open
            title={title}
            onClose={onClose}
            pinned={<SearchField label="Search languages" value={query} onChangeText={setQuery} />}
        >
            <View role="radiogroup" aria-label={title} className="min-h-72">
                {languages.map((lang) => (
                    <Touchable
                        key={lang}
                        role="radio"
                        aria-label={LANGUAGE_NAMES[lang].english}
                        aria-checked={lang === value}
                        onPress={() => onPick(lang)}
                        className="min-h-12 flex-row items-center gap-2 border-b border-border"
                    >
                        <Text variant={lang === value ? 'action' : 'row'} tone={lang === value ? 'link' : 'ink'}>
                            {LANGUAGE_NAMES[lang].english}
                        </Text>
                        <Text tone="muted" lang={lang} className="flex-1">
                            {lang === 'en' ? '' : LANGUAGE_NAMES[lang].own}
                        </Text>
                        {lang === value && <Icon name="check" size={20} color="link" />}
                    </Touchable>
                ))}
                {languages.length === 0 && (
                    <Text tone="muted" className="py-6 text-center">
                        None of the 20 languages matches that.
                    </Text>
                )}
            </View>
        </Sheet>
    );
}
