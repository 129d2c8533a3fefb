import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useScheme } from '@/context/theme-context';
import { useAppDispatch } from '@/store/hooks';
import { setPreferences } from '@/store/preference-thunks';

function ThemeSwitch() {
    const dispatch = useAppDispatch();
    const theme = useScheme() === 'dark' ? 'light' : 'dark';
    return (
        <IconButton
            name={theme === 'dark' ? 'moon' : 'sun'}
            color="muted"
            label={`Switch to the ${theme} theme`}
            onPress={() => dispatch(setPreferences({ theme }))}
        />
    );
}

export function ScreenHeader({ title = '', back }: { title?: string; back?: boolean }) {
    return <Header title={title} back={back} right={<ThemeSwitch />} />;
}
