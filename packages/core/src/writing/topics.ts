// The subjects that the built-in writer has lines about, and which of them a description asks for.
import { z } from 'zod';

const CLUES = {
    love: 'romance romantic lover kiss crush date wedding marry bride darling girlfriend boyfriend wife husband heart adore valentine passion couple',
    heartbreak:
        'breakup break broken heartbroken sad sadness cry tear lonely loneliness alone miss goodbye farewell ex divorce regret grief sorrow lose pain betray',
    friendship: 'friend buddy pal mate companion together team loyal trust classmate neighbour neighbor party laugh',
    family: 'mother mom mum father dad parent sister brother child kid baby son daughter grandmother grandma grandfather grandpa cousin uncle aunt childhood birthday',
    home: 'house homesick room apartment flat bedroom sofa cosy cozy cat dog pet fireplace roof village hometown',
    travel: 'trip journey holiday vacation train plane airport flight road suitcase map abroad adventure tourist explore wander passport hotel station drive backpack',
    city: 'town street urban downtown subway metro bus tram taxi traffic crowd skyscraper bridge neon shop market neighbourhood neighborhood',
    nature: 'forest tree mountain river lake flower bird animal garden rain wind snow sun sunshine weather season spring autumn winter hike field grass storm',
    sea: 'ocean beach wave boat ship sail sailor island coast shore swim surf fish fisherman sand harbour harbor summer seaside pirate whale',
    night: 'moon star midnight dream sleep dark darkness evening lullaby insomnia dance tonight moonlight candle sky',
    work: 'job office boss money career colleague monday friday meeting deadline salary busy tired factory worker business study school exam',
    food: 'eat cook kitchen meal dinner lunch breakfast restaurant cafe recipe hungry bread coffee tea wine drink soup pizza pasta taco cake fruit bake chef taste',
};

export type Topic = keyof typeof CLUES;
export const TOPICS = Object.keys(CLUES) as Topic[];
export const topicSchema = z.enum(TOPICS);

const TOPIC_OF_CLUE = new Map(TOPICS.flatMap((topic) => CLUES[topic].split(' ').map((clue) => [clue, topic] as const)));
/** Naming a topic outright counts for more than a clue to it. */
const NAME_WEIGHT = 2;

/** Takes the description's words as lower-case English headwords. Of two topics with equal claims, the first mentioned wins. */
export function topicOf(headwords: readonly string[]): Topic | null {
    const claims = new Map<Topic, number>();
    for (const word of new Set(headwords)) {
        const named = TOPICS.find((topic) => topic === word);
        const topic = named ?? TOPIC_OF_CLUE.get(word);
        if (topic) {
            claims.set(topic, (claims.get(topic) ?? 0) + (named ? NAME_WEIGHT : 1));
        }
    }
    const strongest = Math.max(...claims.values());
    return [...claims].find(([, claim]) => claim === strongest)?.[0] ?? null;
}
