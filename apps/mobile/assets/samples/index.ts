// Written by `npm run samples`.
import type { BundledSample } from '@/services/songs/samples';

export const SAMPLES: BundledSample[] = [
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-en","source":"starter","lang":"en","accent":null,"title":"Your Morning, My Night","durationMs":120550,"lemmaIds":["en:here","en:the","en:city","en:be","en:sleep","en:there","en:your","en:day","en:begin","en:I","en:close","en:my","en:window","en:you","en:open","en:eye","en:morning","en:night","en:sea","en:so","en:big","en:give","en:sun","en:moon","en:drink","en:first","en:coffee","en:listen","en:to","en:voice","en:tell","en:good night","en:good morning","en:want","en:a","en:house","en:for","en:two","en:hand","en:we","en:only","en:need","en:more","en:time","en:heart","en:already"]},
        assets: () => ({ lyrics: require('./en.lyrics'), audio: require('./en-song.mp3'), clips: require('./en-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-es","source":"starter","lang":"es","accent":null,"title":"Tu mañana, mi noche","durationMs":120550,"lemmaIds":["es:aquí","es:el","es:ciudad","es:ya","es:dormir","es:allí","es:empezar","es:tu","es:día","es:yo","es:cerrar","es:mi","es:ventana","es:tú","es:abrir","es:ojo","es:mañana","es:ser","es:noche","es:mar","es:tan","es:grande","es:te","es:dar","es:sol","es:me","es:luna","es:tomar","es:primero","es:café","es:escuchar","es:voz","es:decir","es:buenas noches","es:buenos días","es:querer","es:un","es:casa","es:para","es:dos","es:mano","es:solo","es:necesitar","es:más","es:tiempo","es:corazón","es:estar"]},
        assets: () => ({ lyrics: require('./es.lyrics'), audio: require('./es-song.mp3'), clips: require('./es-words.mp3') }),
    },
];
