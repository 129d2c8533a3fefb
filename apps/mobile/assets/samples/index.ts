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
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-fr","source":"starter","lang":"fr","accent":null,"title":"Ton matin, ma nuit","durationMs":120550,"lemmaIds":["fr:ici","fr:le","fr:ville","fr:dormir","fr:là-bas","fr:ton","fr:journée","fr:commencer","fr:je","fr:fermer","fr:mon","fr:fenêtre","fr:tu","fr:ouvrir","fr:œil","fr:matin","fr:être","fr:nuit","fr:mer","fr:si","fr:grand","fr:te","fr:donner","fr:soleil","fr:me","fr:lune","fr:boire","fr:premier","fr:café","fr:moi","fr:écouter","fr:voix","fr:dire","fr:bonne nuit","fr:et","fr:bonjour","fr:vouloir","fr:un","fr:maison","fr:pour","fr:deux","fr:main","fr:il","fr:nous","fr:falloir","fr:juste","fr:plus","fr:de","fr:temps","fr:cœur","fr:déjà"]},
        assets: () => ({ lyrics: require('./fr.lyrics'), audio: require('./fr-song.mp3'), clips: require('./fr-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-de","source":"starter","lang":"de","accent":null,"title":"Dein Morgen, meine Nacht","durationMs":120550,"lemmaIds":["de:hier","de:schlafen","de:der","de:Stadt","de:dort","de:beginnen","de:dein","de:Tag","de:ich","de:zumachen","de:mein","de:Fenster","de:du","de:aufmachen","de:Auge","de:Morgen","de:sein","de:Nacht","de:Meer","de:so","de:groß","de:geben","de:Sonne","de:Mond","de:trinken","de:erster","de:Kaffee","de:hören","de:Stimme","de:sagen","de:gute Nacht","de:guten Morgen","de:wollen","de:ein","de:Haus","de:für","de:zwei","de:Hand","de:wir","de:brauchen","de:nur","de:mehr","de:Zeit","de:Herz","de:schon"]},
        assets: () => ({ lyrics: require('./de.lyrics'), audio: require('./de-song.mp3'), clips: require('./de-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-it","source":"starter","lang":"it","accent":null,"title":"La tua mattina, la mia notte","durationMs":120550,"lemmaIds":["it:qui","it:il","it:città","it:dormire","it:lì","it:iniziare","it:tuo","it:giornata","it:io","it:chiudere","it:finestra","it:tu","it:aprire","it:occhio","it:mattina","it:essere","it:mio","it:notte","it:mare","it:così","it:grande","it:ti","it:dare","it:sole","it:mi","it:luna","it:bere","it:primo","it:caffè","it:ascoltare","it:voce","it:dire","it:buonanotte","it:buongiorno","it:volere","it:un","it:casa","it:per","it:due","it:mano","it:ci","it:servire","it:solo","it:più","it:tempo","it:cuore","it:già"]},
        assets: () => ({ lyrics: require('./it.lyrics'), audio: require('./it-song.mp3'), clips: require('./it-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-pt-PT","source":"starter","lang":"pt","accent":"pt-PT","title":"A tua manhã, a minha noite","durationMs":120550,"lemmaIds":["pt:aqui","pt:o","pt:cidade","pt:estar a","pt:dormir","pt:aí","pt:começar","pt:teu","pt:dia","pt:eu","pt:fechar","pt:meu","pt:janela","pt:tu","pt:abrir","pt:olho","pt:manhã","pt:ser","pt:noite","pt:mar","pt:tão","pt:grande","pt:dar","pt:te","pt:sol","pt:me","pt:lua","pt:beber","pt:primeiro","pt:café","pt:ouvir","pt:voz","pt:dizer","pt:boa noite","pt:bom dia","pt:querer","pt:um","pt:casa","pt:para","pt:dois","pt:mão","pt:só","pt:precisar","pt:de","pt:mais","pt:tempo","pt:coração","pt:já","pt:estar"]},
        assets: () => ({ lyrics: require('./pt-PT.lyrics'), audio: require('./pt-PT-song.mp3'), clips: require('./pt-PT-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-pt-BR","source":"starter","lang":"pt","accent":"pt-BR","title":"Sua manhã, minha noite","durationMs":120550,"lemmaIds":["pt:aqui","pt:o","pt:cidade","pt:estar","pt:dormir","pt:aí","pt:seu","pt:dia","pt:começar","pt:eu","pt:fechar","pt:meu","pt:janela","pt:você","pt:abrir","pt:olho","pt:manhã","pt:ser","pt:noite","pt:mar","pt:tão","pt:grande","pt:te","pt:dar","pt:sol","pt:me","pt:lua","pt:tomar","pt:primeiro","pt:café","pt:escutar","pt:voz","pt:dizer","pt:boa noite","pt:bom dia","pt:querer","pt:um","pt:casa","pt:para","pt:dois","pt:mão","pt:a gente","pt:só","pt:precisar","pt:de","pt:mais","pt:tempo","pt:coração","pt:já"]},
        assets: () => ({ lyrics: require('./pt-BR.lyrics'), audio: require('./pt-BR-song.mp3'), clips: require('./pt-BR-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-nl","source":"starter","lang":"nl","accent":null,"title":"Jouw ochtend, mijn nacht","durationMs":120550,"lemmaIds":["nl:hier","nl:slapen","nl:de","nl:stad","nl:daar","nl:beginnen","nl:jouw","nl:dag","nl:ik","nl:dichtdoen","nl:mijn","nl:raam","nl:jij","nl:opendoen","nl:je","nl:oog","nl:ochtend","nl:zijn","nl:nacht","nl:zee","nl:zo","nl:groot","nl:geven","nl:zon","nl:maan","nl:drinken","nl:eerste","nl:koffie","nl:luisteren","nl:naar","nl:stem","nl:zeggen","nl:goedenacht","nl:tegen","nl:goedemorgen","nl:willen","nl:een","nl:huis","nl:voor","nl:twee","nl:hand","nl:we","nl:nodig hebben","nl:alleen","nl:meer","nl:tijd","nl:hart","nl:al"]},
        assets: () => ({ lyrics: require('./nl.lyrics'), audio: require('./nl-song.mp3'), clips: require('./nl-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-sv","source":"starter","lang":"sv","accent":null,"title":"Din morgon, min natt","durationMs":120550,"lemmaIds":["sv:här","sv:sova","sv:stad","sv:där","sv:börja","sv:din","sv:dag","sv:jag","sv:stänga","sv:min","sv:fönster","sv:du","sv:öppna","sv:öga","sv:morgon","sv:vara","sv:natt","sv:hav","sv:så","sv:stor","sv:ge","sv:sol","sv:måne","sv:dricka","sv:första","sv:kaffe","sv:lyssna","sv:på","sv:röst","sv:säga","sv:god natt","sv:till","sv:god morgon","sv:vilja ha","sv:en","sv:hus","sv:för","sv:två","sv:hand","sv:vi","sv:behöva","sv:bara","sv:mer","sv:tid","sv:hjärta","sv:redan"]},
        assets: () => ({ lyrics: require('./sv.lyrics'), audio: require('./sv-song.mp3'), clips: require('./sv-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-nb","source":"starter","lang":"nb","accent":null,"title":"Din morgen, min natt","durationMs":120550,"lemmaIds":["nb:her","nb:sove","nb:by","nb:der","nb:begynne","nb:dag","nb:din","nb:jeg","nb:lukke","nb:vindu","nb:min","nb:du","nb:åpne","nb:øye","nb:morgen","nb:være","nb:natt","nb:hav","nb:så","nb:stor","nb:gi","nb:sol","nb:måne","nb:drikke","nb:første","nb:kaffe","nb:høre på","nb:stemme","nb:si","nb:god natt","nb:til","nb:god morgen","nb:ville ha","nb:en","nb:hus","nb:for","nb:to","nb:hånd","nb:vi","nb:trenge","nb:bare","nb:mer","nb:tid","nb:hjerte","nb:allerede"]},
        assets: () => ({ lyrics: require('./nb.lyrics'), audio: require('./nb-song.mp3'), clips: require('./nb-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-da","source":"starter","lang":"da","accent":null,"title":"Din morgen, min nat","durationMs":120550,"lemmaIds":["da:her","da:sove","da:by","da:der","da:begynde","da:din","da:dag","da:jeg","da:lukke","da:min","da:vindue","da:du","da:åbne","da:øje","da:morgen","da:være","da:nat","da:hav","da:så","da:stor","da:give","da:sol","da:måne","da:drikke","da:første","da:kaffe","da:lytte","da:til","da:stemme","da:sige","da:godnat","da:godmorgen","da:ville have","da:en","da:hus","da:to","da:hånd","da:vi","da:behøve","da:kun","da:mere","da:tid","da:hjerte","da:allerede"]},
        assets: () => ({ lyrics: require('./da.lyrics'), audio: require('./da-song.mp3'), clips: require('./da-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-fi","source":"starter","lang":"fi","accent":null,"title":"Sinun aamusi, minun yöni","durationMs":120550,"lemmaIds":["fi:täällä","fi:kaupunki","fi:nukkua","fi:siellä","fi:päivä","fi:alkaa","fi:minä","fi:sulkea","fi:ikkuna","fi:sinä","fi:avata","fi:silmä","fi:aamu","fi:olla","fi:yö","fi:meri","fi:niin","fi:suuri","fi:antaa","fi:aurinko","fi:kuu","fi:juoda","fi:ensimmäinen","fi:kahvi","fi:kuunnella","fi:ääni","fi:sanoa","fi:hyvää yötä","fi:hyvää huomenta","fi:haluta","fi:talo","fi:kaksi","fi:käsi","fi:tänne","fi:tarvita","fi:vain","fi:lisää","fi:aika","fi:sydän","fi:jo"]},
        assets: () => ({ lyrics: require('./fi.lyrics'), audio: require('./fi-song.mp3'), clips: require('./fi-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-pl","source":"starter","lang":"pl","accent":null,"title":"Twój ranek, moja noc","durationMs":120550,"lemmaIds":["pl:tutaj","pl:miasto","pl:spać","pl:tam","pl:zaczynać się","pl:twój","pl:dzień","pl:ja","pl:zamykać","pl:okno","pl:ty","pl:otwierać","pl:oko","pl:ranek","pl:to","pl:mój","pl:noc","pl:morze","pl:być","pl:taki","pl:duży","pl:dawać","pl:słońce","pl:księżyc","pl:pić","pl:pierwszy","pl:kawa","pl:słuchać","pl:głos","pl:mówić","pl:dobranoc","pl:dzień dobry","pl:chcieć","pl:dom","pl:dla","pl:dwoje","pl:tu","pl:ręka","pl:trzeba","pl:my","pl:tylko","pl:więcej","pl:czas","pl:serce","pl:już"]},
        assets: () => ({ lyrics: require('./pl.lyrics'), audio: require('./pl-song.mp3'), clips: require('./pl-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-cs","source":"starter","lang":"cs","accent":null,"title":"Tvé ráno, moje noc","durationMs":120550,"lemmaIds":["cs:tady","cs:město","cs:spát","cs:tam","cs:začínat","cs:tvůj","cs:den","cs:já","cs:zavírat","cs:okno","cs:ty","cs:otvírat","cs:oko","cs:ráno","cs:být","cs:můj","cs:noc","cs:moře","cs:tak","cs:velký","cs:dávat","cs:slunce","cs:měsíc","cs:pít","cs:první","cs:káva","cs:poslouchat","cs:hlas","cs:říkat","cs:dobrou noc","cs:dobré ráno","cs:chtít","cs:dům","cs:pro","cs:dva","cs:ruka","cs:potřebovat","cs:jen","cs:víc","cs:čas","cs:srdce","cs:už"]},
        assets: () => ({ lyrics: require('./cs.lyrics'), audio: require('./cs-song.mp3'), clips: require('./cs-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-hu","source":"starter","lang":"hu","accent":null,"title":"A te reggeled, az én éjszakám","durationMs":120550,"lemmaIds":["hu:itt","hu:alszik","hu:a","hu:város","hu:ott","hu:kezdődik","hu:nap","hu:becsuk","hu:ablak","hu:kinyit","hu:szem","hu:te","hu:reggel","hu:én","hu:éjszaka","hu:tenger","hu:olyan","hu:nagy","hu:ad","hu:hold","hu:iszik","hu:első","hu:kávé","hu:hallgat","hu:hang","hu:az","hu:mond","hu:jó éjt","hu:jó reggelt","hu:egy","hu:ház","hu:akar","hu:kettő","hu:kéz","hu:csak","hu:több","hu:idő","hu:kell","hu:mi","hu:szív","hu:már","hu:van"]},
        assets: () => ({ lyrics: require('./hu.lyrics'), audio: require('./hu-song.mp3'), clips: require('./hu-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-ro","source":"starter","lang":"ro","accent":null,"title":"Dimineața ta, noaptea mea","durationMs":120550,"lemmaIds":["ro:aici","ro:oraș","ro:dormi","ro:acolo","ro:începe","ro:zi","ro:tău","ro:eu","ro:închide","ro:fereastră","ro:tu","ro:deschide","ro:ochi","ro:dimineață","ro:fi","ro:noapte","ro:meu","ro:mare","ro:atât de","ro:da","ro:soare","ro:lună","ro:bea","ro:prim","ro:cafea","ro:asculta","ro:voce","ro:spune","ro:noapte bună","ro:bună dimineața","ro:vrea","ro:un","ro:casă","ro:pentru","ro:doi","ro:mână","ro:noi","ro:trebui","ro:doar","ro:mai","ro:mult","ro:timp","ro:inimă","ro:deja"]},
        assets: () => ({ lyrics: require('./ro.lyrics'), audio: require('./ro-song.mp3'), clips: require('./ro-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-el","source":"starter","lang":"el","accent":null,"title":"Το πρωί σου, η νύχτα μου","durationMs":120550,"lemmaIds":["el:εδώ","el:ο","el:πόλη","el:κοιμάμαι","el:εκεί","el:αρχίζω","el:μέρα","el:σου","el:κλείνω","el:παράθυρο","el:μου","el:ανοίγω","el:μάτι","el:πρωί","el:είμαι","el:νύχτα","el:θάλασσα","el:τόσο","el:μεγάλος","el:εσύ","el:δίνω","el:ήλιος","el:εγώ","el:φεγγάρι","el:πίνω","el:πρώτος","el:καφές","el:ακούω","el:φωνή","el:λέω","el:καληνύχτα","el:καλημέρα","el:θέλω","el:ένας","el:σπίτι","el:για","el:δύο","el:χέρι","el:χρειάζομαι","el:μόνο","el:περισσότερος","el:χρόνος","el:καρδιά","el:ήδη"]},
        assets: () => ({ lyrics: require('./el.lyrics'), audio: require('./el-song.mp3'), clips: require('./el-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-ru","source":"starter","lang":"ru","accent":null,"title":"Твоё утро, моя ночь","durationMs":120550,"lemmaIds":["ru:здесь","ru:город","ru:уже","ru:спать","ru:там","ru:начинаться","ru:твой","ru:день","ru:я","ru:закрывать","ru:окно","ru:ты","ru:открывать","ru:глаз","ru:утро","ru:мой","ru:ночь","ru:море","ru:такой","ru:большой","ru:давать","ru:солнце","ru:луна","ru:пить","ru:первый","ru:кофе","ru:слушать","ru:голос","ru:говорить","ru:доброй ночи","ru:доброе утро","ru:хотеть","ru:дом","ru:для","ru:двое","ru:рука","ru:мы","ru:нужно","ru:только","ru:больше","ru:время","ru:сердце"]},
        assets: () => ({ lyrics: require('./ru.lyrics'), audio: require('./ru-song.mp3'), clips: require('./ru-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-uk","source":"starter","lang":"uk","accent":null,"title":"Твій ранок, моя ніч","durationMs":120550,"lemmaIds":["uk:тут","uk:місто","uk:вже","uk:спати","uk:там","uk:починатися","uk:твій","uk:день","uk:я","uk:зачиняти","uk:вікно","uk:ти","uk:відкривати","uk:око","uk:ранок","uk:мій","uk:ніч","uk:море","uk:такий","uk:великий","uk:давати","uk:сонце","uk:місяць","uk:пити","uk:перший","uk:кава","uk:слухати","uk:голос","uk:казати","uk:добраніч","uk:доброго ранку","uk:хотіти","uk:дім","uk:для","uk:два","uk:рука","uk:ми","uk:треба","uk:лише","uk:більше","uk:час","uk:серце"]},
        assets: () => ({ lyrics: require('./uk.lyrics'), audio: require('./uk-song.mp3'), clips: require('./uk-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-tr","source":"starter","lang":"tr","accent":null,"title":"Senin Sabahın, Benim Gecem","durationMs":122814,"lemmaIds":["tr:burada","tr:şehir","tr:uyumak","tr:orada","tr:gün","tr:başlamak","tr:ben","tr:pencere","tr:kapatmak","tr:sen","tr:göz","tr:açmak","tr:sabah","tr:gece","tr:deniz","tr:öyle","tr:büyük","tr:güneş","tr:vermek","tr:ay","tr:ilk","tr:kahve","tr:içmek","tr:ses","tr:dinlemek","tr:iyi geceler","tr:demek","tr:günaydın","tr:iki","tr:için","tr:bir","tr:ev","tr:istemek","tr:el","tr:biz","tr:sadece","tr:daha çok","tr:zaman","tr:lazım","tr:kalp","tr:zaten"]},
        assets: () => ({ lyrics: require('./tr.lyrics'), audio: require('./tr-song.mp3'), clips: require('./tr-words.mp3') }),
    },
    {
        song: {"level":"A1","genre":"pop","sample":true,"id":"your-morning-my-night-id","source":"starter","lang":"id","accent":null,"title":"Pagimu, Malamku","durationMs":120550,"lemmaIds":["id:di sini","id:kota","id:sedang","id:tidur","id:di sana","id:hari","id:mulai","id:aku","id:menutup","id:jendela","id:kamu","id:membuka","id:mata","id:pagi","id:adalah","id:malam","id:laut","id:begitu","id:luas","id:memberi","id:matahari","id:bulan","id:minum","id:kopi","id:pertama","id:mendengarkan","id:suara","id:bilang","id:selamat malam","id:selamat pagi","id:ingin","id:rumah","id:untuk","id:berdua","id:tangan","id:kita","id:hanya","id:perlu","id:lebih banyak","id:waktu","id:hati","id:sudah"]},
        assets: () => ({ lyrics: require('./id.lyrics'), audio: require('./id-song.mp3'), clips: require('./id-words.mp3') }),
    },
];
