import { Row } from '@/components/ui/Row';
import { useLexicon } from '@/hooks/use-lexicon';

export function DictionaryRow() {
    const { lexicon, progress, error, retry } = useLexicon();
    if (error) {
        return <Row label="Dictionary" detail={error} value="Retry" onPress={retry} />;
    }
    const waiting = progress === null ? 'Opening…' : `Downloading, ${Math.round(progress * 100)}%`;
    return <Row label="Dictionary" value={lexicon ? 'Works offline' : waiting} />;
}
