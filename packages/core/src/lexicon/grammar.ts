// What lookup needs to know about each language, beyond its tables.
import type { Language } from '../language';

type Swap = [from: string, to: string];

export interface Grammar {
    /** Adjectives usually follow their noun. */
    adjectiveLast: boolean;
    /** A noun seldom opens a clause without an article. */
    articles: boolean;
    /** An infinitive can follow a preposition. */
    prepositionTakesVerb: boolean;
    /** No pronoun or article stands between an infinitive and its marker. */
    markerMeetsVerb: boolean;
    /** Words that a verb follows. */
    beforeVerb: Set<string>;
    /** Possessives that an article goes before. */
    afterArticle: Set<string>;
    /** Possessives that follow their noun, and are spelled like an article. */
    afterNoun: Set<string>;
    /** Conjunctions that are relative pronouns after a noun. */
    relatives: Set<string>;
    /** Endings as sung or typed, and as a dictionary spells them. */
    sung: Swap[];
    /** Words that attach to the end of another. */
    clitics: string[];
    /** Clitics attach to verbs alone. */
    verbClitics: boolean;
    /** Endings that say whose a noun is, and what the noun or its plural has in their place. */
    possessives: Swap[];
    /** Case endings that can follow a possessive. */
    afterPossessive: string[];
    /** Prefixes that leave the lemma of the word behind them. */
    inflectingPrefixes: string[];
    /** Prefixes that make a word of related meaning. */
    prefixes: string[];
    /** Endings of derived words, and of the words they come from. */
    derivations: Swap[];
    /** How a compound's first part ends, and how it ends alone; empty where compounds are written apart. */
    links: Swap[];
    /** A compound's first part is a headword as it stands. */
    bareCompounds: boolean;
    /** The parts of separable verbs. */
    particles: Set<string>;
    /** Adverbs that make one verb with the verb before them, written apart. */
    phrasal: Set<string>;
    /** Words that end a fixed expression, but more often open a noun phrase. */
    leading: Set<string>;
}

type Flag = 'adjectiveLast' | 'articles' | 'prepositionTakesVerb' | 'markerMeetsVerb' | 'verbClitics' | 'bareCompounds';
type Written = Partial<Record<Exclude<keyof Grammar, Flag>, string>>;

const ADJECTIVE_LAST: Language[] = ['es', 'fr', 'it', 'pt', 'ro', 'id'];
const WITH_ARTICLES: Language[] = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'el'];
const PREPOSITION_TAKES_VERB: Language[] = ['es', 'fr', 'it', 'pt', 'id'];
const MARKER_MEETS_VERB: Language[] = ['en', 'de', 'nl', 'sv', 'nb', 'da'];

/** Lists are split by spaces; `a>b,c` swaps the ending a for b or c, and `-` is nothing. */
const WRITTEN: Record<Language, Written> = {
    en: {
        beforeVerb:
            "i we they he she to don't didn't doesn't can't won't can will would could should must i'll gonna wanna",
        sung: "in>ing in'>ing",
        clitics: "'s 'll 'd 've 're n't",
        phrasal: 'up out off down away back apart',
        leading: 'last all',
        prefixes: 're co over',
        derivations: 'ly>-,le ily>y ness>- iness>y er>-,e ing>-,e ed>-,e ment>- ation>e,ate ic>y,- al>- y>-,e ful>-',
        links: '->-',
    },
    es: {
        relatives: 'que',
        beforeVerb: 'yo tú me te se nos le les no',
        sung: "ao>ado aos>ados ío>ido á>ada a'o>ado '>s,r,d,do,da ->s",
        clitics: 'selo sela melo mela telo tela nos los las les me te se lo la le',
        prefixes: 're super',
        derivations:
            'amente>o mente>- ito>o,- ita>a cito>- cita>- illo>o illa>a ísimo>o,e ísima>o ado>ar ido>er,ir ción>r miento>r dor>r idad>o,- nte>r able>ar oso>o,a ero>o,a ista>o,a,ismo ico>ía,o ar>arse,o,a er>erse ir>irse',
    },
    fr: {
        relatives: 'que',
        beforeVerb: "je j' tu il elle on ils elles ne n' me m' te t' se s' qui",
        sung: "'>e",
        prefixes: 're ré r',
        derivations:
            'ement>-,e,er eusement>eux ivement>if ment>- emment>ent amment>ant é>er ée>er ant>er ation>er eur>er age>er ité>-,e able>er ette>e,- iste>e,isme ique>ie,e eux>e,- er>e,-',
    },
    de: {
        beforeVerb: 'ich du er wir man',
        sung: "'>e ->e 'n>en n>en 're>ere 'ne>ene",
        clitics: "'s 'n 'm 'ne",
        prefixes:
            'ab an auf aus ein mit nach vor weg zu zurück durch hin her los raus rein rum weiter zusammen be ver er',
        derivations:
            'in>- chen>-,e lein>- ung>en,n heit>- keit>- er>en,- end>en t>en lich>-,en,e ig>-,e isch>-,ie,ik bar>en',
        links: '->-,e,en s>- n>- en>- es>- e>-',
        particles:
            'ab an auf aus ein mit nach vor weg zu zurück durch hin her los raus rein rum um unter weiter zusammen fest vorbei statt teil dar',
    },
    it: {
        afterArticle:
            'mio mia miei mie tuo tua tuoi tue suo sua suoi sue nostro nostra nostri nostre vostro vostra vostri vostre loro',
        relatives: 'che',
        beforeVerb: 'io tu mi ti si ci vi non ne',
        sung: "'>e,o,a,i ->e,o,no",
        clitics: 'glielo melo telo cene sene gli mi ti si ci vi lo la li le ne',
        prefixes: 'ri stra super',
        derivations:
            'amente>o emente>e mente>e,- ino>o,e ina>a etto>o etta>a issimo>o,e ato>are uto>ere ito>ire zione>re mento>re tore>re ità>o,e nte>re abile>are oso>o,a ista>o,a,ismo ico>ia,o re>rsi',
    },
    pt: {
        afterArticle: 'meu minha meus minhas teu tua teus tuas seu sua seus suas nosso nossa nossos nossas vosso vossa',
        relatives: 'que',
        beforeVerb: 'eu tu ele ela você nós me te se lhe não',
        sung: "á>ar ê>er,or í>ir ô>ou,or '>r,s",
        prefixes: 're super',
        derivations:
            'amente>o mente>- inho>o,e inha>a zinho>- zinha>- ão>o,a íssimo>o,e ado>ar ido>er,ir ção>r mento>r dor>r idade>o,- nte>r ável>ar oso>o,a eiro>o,a ista>o,a,ismo ico>ia,o',
    },
    nl: {
        beforeVerb: 'ik jij hij wij we te',
        sung: "'>e,n ->n",
        clitics: "'s 't 'n",
        prefixes: 'af aan op uit in mee na voor weg toe terug door her be ver',
        derivations: 'tje>- je>- pje>- ing>en heid>- er>en,- ster>en end>en d>en lijk>-,en ig>-,e isch>ie,iek baar>en',
        links: '->- s>- en>- e>-',
        particles:
            'af aan op uit in mee na voor weg toe terug door om over neer los vast samen binnen dicht open achter thuis buiten',
    },
    sv: {
        beforeVerb: 'att jag du han hon vi ska kan vill måste',
        sung: "'>de,g,t",
        clitics: 's',
        phrasal: 'upp ut ner ned in bort fram tillbaka ihåg ihop iväg sönder slut',
        prefixes: 'av an upp ut in med om på till för be åter',
        derivations: 't>- vis>- en>- het>- ning>a ing>a are>a ande>a ende>a ad>a d>a lig>-,a ig>-,a isk>i,ik,- bar>a',
        links: '->-,a,e s>-,e e>- o>a u>a',
    },
    nb: {
        beforeVerb: 'å jeg du han hun vi skal kan vil må',
        sung: "'>r,g,t",
        clitics: 's',
        phrasal: 'opp ut ned inn bort fram frem tilbake vekk',
        prefixes: 'av an opp ut inn med om på til for be gjen',
        derivations: 't>-,e vis>- het>- ning>e ing>e else>e er>e,- ende>e et>e lig>-,e ig>-,e isk>i,ikk,- bar>e',
        links: '->-,e s>- e>-',
    },
    da: {
        beforeVerb: 'jeg du han hun vi skal kan vil må',
        sung: "'>r,e,ve,ge,de",
        clitics: 's',
        phrasal: 'op ud ned ind bort frem tilbage væk',
        prefixes: 'af an op ud ind med om på til for be gen',
        derivations: 't>-,e vis>- hed>- ning>e ing>e else>e er>e,- ende>e et>e lig>-,e ig>-,e isk>i,ik,- bar>e',
        links: '->-,e s>- e>-',
    },
    fi: {
        beforeVerb: 'minä sinä hän mä sä en et ei emme',
        sung: '->a,ä,i,t',
        clitics: 'kaan kään kin han hän ko kö pa pä nsa nsä mme nne ni si',
        derivations:
            'sti>- isesti>inen minen>a,ä,da,dä ja>a,da jä>ä,dä inen>-,i,a llinen>- uus>a,inen yys>ä,inen isuus>inen us>aa,a ys>ää,ä va>a vä>ä',
        links: '->- n>- en>- s>nen',
    },
    pl: {
        beforeVerb: 'ja ty nie',
        clitics: 'śmy ście by że',
        inflectingPrefixes: 'naj',
        prefixes: 'po za z s na u wy prze przy do od roz w o',
        derivations:
            'anie>ać enie>ić,yć,eć cie>ć any>ać ony>ić,yć ący>ć ość>y,i o>y,i ie>y owy>-,a,o ny>-,a ski>-,a ek>- ka>-,a ywać>ać,ić ać>ić,yć,nąć ić>ać yczny>ia,yka',
    },
    cs: {
        beforeVerb: 'já ty',
        sung: 'ej>ý ýho>ého ejch>ých',
        inflectingPrefixes: 'nejne nej ne',
        prefixes: 'po za z s na u vy pře při do od roz v o pro',
        derivations:
            'ání>at,át ení>it,et ění>it,ět tí>t aný>at ený>it,et ěný>it,ět ující>ovat ící>it,et ost>ý,í ě>ý,í e>ý o>ý y>ý ový>-,a,o,e ní>-,a,o,e ný>-,a ský>-,o,a cký>ka,e,ko ek>- ka>-,a ovat>it,at,ace ávat>at at>it,nout it>ovat,at,et ační>ace ický>ie,ika tel>t ův>-',
    },
    hu: {
        beforeVerb: 'nem ne én',
        clitics:
            'ban ben ról ről ból ből nak nek hoz hez höz tól től nál nél ért ként unk ünk ink nk om em öm od ed öd im id',
        possessives:
            'm>k,- d>k,- nk>k,- tok>k,- tek>k,- tök>k,- ám>a ém>e ád>a éd>e ánk>a énk>e om>- em>- öm>- od>- ed>- öd>- unk>-,ok,ak ünk>-,ek,ök im>k,- id>k,- ink>k,- áim>a éim>e áid>a éid>e aim>-,ok eim>-,ök aid>-,ok eid>-,ök aink>-,ok eink>-,ök jaim>- jeim>- jaid>- jeid>- ája>a éje>e ja>- je>-',
        afterPossessive:
            'at et ot on en ön ba be ra re ban ben ról ről ból ből nak nek hoz hez höz tól től nál nél ért ig mal mel dal del kal kel',
        inflectingPrefixes: 'leg',
        prefixes: 'meg el ki be fel föl le át rá össze vissza oda ide szét hozzá végig elő',
        derivations:
            'ás>-,ik és>-,ik ó>-,ik ő>-,ik ott>-,ik ett>-,ik ött>- t>-,ik ság>- ség>- i>- s>- os>- es>- ös>- ás>a és>e an>- en>- ul>- ül>- ú>- ű>- ható>- hető>- hat>-,ik het>-,ik bb>- abb>- ebb>- beli>- ikus>ia,ika',
        links: '->-',
    },
    ro: {
        beforeVerb: 'să eu tu mă te se nu voi va vor',
        sung: "u>ul u'>ul '>l",
        prefixes: 're',
        derivations:
            'are>a ere>e,ea ire>i at>a it>i ut>e,ea ător>a itor>i itate>- ație>a esc>- ește>esc ic>ie os>-,ă uț>- uță>ă',
    },
    el: {
        afterNoun: 'του της τους',
        beforeVerb: 'να θα δεν δε μην μη ας',
        sung: "'>ε,α,ο,ου,ι,αι",
        prefixes: 'ξανα επανα συν προ',
        derivations:
            'ά>ός α>ος ως>ος ώς>ής,ός ομαι>ω ούμαι>ώ ιέμαι>ώ,άω ω>ομαι ώ>άω,ούμαι άω>ώ ικός>ία,η,α,ος,ή άκι>ο,ι,α,ος ούλα>α,η ημένος>ώ,άω ωμένος>ώνω ισμένος>ίζω ηση>ώ ωση>ώνω ιση>ίζω ισμός>ίζω ότητα>ος,ός',
    },
    ru: {
        beforeVerb: 'я ты не',
        sung: 'ье>ие ья>ия ью>ию ьем>ием',
        prefixes: 'по за с на у вы пере при до от раз рас про о об из',
        derivations:
            'ся>- ть>ться ание>ать ение>ить,еть,ять ость>ый,ий,ой о>ый,ий,ой и>ий ный>-,а,о,ь овый>-,а ский>-,ия,а,ь ик>- ок>- ка>-,а очка>а,ка енький>ый,ой ывать>ать ивать>ить,ать ать>ить ять>ить ить>ать,ять ический>ия,ика ционный>ция тель>ть',
    },
    uk: {
        beforeVerb: 'я ти не',
        sung: 'сь>ся ть>ти',
        inflectingPrefixes: 'най',
        prefixes: 'по за з с на у в ви пере при до від роз про о об під',
        derivations:
            'ся>- ти>тися ання>ати ення>ити,іти яння>яти ття>ти аний>ати ений>ити лений>ити тий>ти ість>ий,ій о>ий,ій и>ий ний>-,а,о,ь овий>-,а,о ський>-,ія,а,ь ик>-,ий,ити ник>ний,-,ити ок>- ка>-,а,ати енький>ий увати>ати,ити ювати>ити ати>ити,нути,ти яти>ити ити>ати,яти,увати,ювати ічний>ія,іка ичний>ика,ія ційний>ція тель>ти ець>ий ування>ати,ити іший>ий',
    },
    tr: {
        sung: 'yo>yor yom>yorum yon>yorsun cam>cağım cem>ceğim',
        derivations:
            'lık>- lik>- luk>- lük>- lı>- li>- lu>- lü>- cı>- ci>- cu>- cü>- çı>- çi>- ca>- ce>- ça>- çe>- sal>- sel>- ma>mak me>mek ış>mak iş>mek ıcı>mak ici>mek ılmak>mak ilmek>mek ulmak>mak ülmek>mek nmak>mak nmek>mek lamak>- lemek>- lanmak>- lenmek>- laşmak>- leşmek>- tmak>mak tmek>mek tırmak>mak tirmek>mek dırmak>mak dirmek>mek',
    },
    id: {
        beforeVerb: 'akan sedang telah sudah ingin mau bisa dapat untuk',
        clitics: 'nya lah kah pun ku mu',
        inflectingPrefixes: 'ku kau',
        prefixes: 'ber ter se di ke pe per me mem men meng pem pen peng memper diper',
        derivations: 'kan>- an>- i>-',
    },
};

function list(text = ''): string[] {
    return text
        .split(/[ ,]/)
        .filter(Boolean)
        .map((word) => (word === '-' ? '' : word));
}

function swaps(text = ''): Swap[] {
    const all = text.split(' ').flatMap((rule) => {
        const [from, to] = rule.split('>');
        return list(to).map((ending): Swap => [list(from)[0], ending]);
    });
    return all
        .map((swap, index) => ({ swap, index }))
        .sort((a, b) => b.swap[0].length - a.swap[0].length || a.index - b.index)
        .map(({ swap }) => swap);
}

export function grammarOf(lang: Language): Grammar {
    const written = WRITTEN[lang];
    return {
        adjectiveLast: ADJECTIVE_LAST.includes(lang),
        articles: WITH_ARTICLES.includes(lang),
        prepositionTakesVerb: PREPOSITION_TAKES_VERB.includes(lang),
        markerMeetsVerb: MARKER_MEETS_VERB.includes(lang),
        beforeVerb: new Set(list(written.beforeVerb)),
        afterArticle: new Set(list(written.afterArticle)),
        afterNoun: new Set(list(written.afterNoun)),
        relatives: new Set(list(written.relatives)),
        sung: swaps(written.sung),
        clitics: list(written.clitics),
        verbClitics: lang === 'es' || lang === 'it',
        possessives: swaps(written.possessives),
        afterPossessive: list(written.afterPossessive),
        inflectingPrefixes: list(written.inflectingPrefixes),
        prefixes: list(written.prefixes),
        derivations: swaps(written.derivations),
        links: swaps(written.links),
        bareCompounds: lang === 'hu',
        particles: new Set(list(written.particles)),
        phrasal: new Set(list(written.phrasal)),
        leading: new Set(list(written.leading)),
    };
}

/** The word with each matching ending swapped, longest ending first. */
export function swapEndings(word: string, table: Swap[], shortestStem: number): string[] {
    return table
        .filter(([from]) => word.length - from.length >= shortestStem && word.endsWith(from))
        .map(([from, to]) => word.slice(0, word.length - from.length) + to);
}

/** The form without a clitic, or without an inflecting prefix. */
export function hostsOf(form: string, { clitics, inflectingPrefixes }: Grammar): string[] {
    const hosts = [
        ...clitics.filter((clitic) => form.endsWith(clitic)).map((clitic) => form.slice(0, -clitic.length)),
        ...inflectingPrefixes.filter((prefix) => form.startsWith(prefix)).map((prefix) => form.slice(prefix.length)),
    ];
    return hosts.filter((host) => host.length > 2);
}
