import { FUNCTION_WORDS, ROMANIZED_URDU_FUNCTION_WORDS } from './function-words';

export interface LanguageProfile {
  language: string;
  /** Frequent words, separated by whitespace. */
  words: string;
  /** These count more, because a question may contain a title or a phrase of another language. */
  questionWords?: string;
  /** Letters and affixes that are typical of the language; tested on each lower-case word. */
  spelling?: RegExp;
}

/** Malay shares its frequent words with Indonesian, so only these tell it apart. */
export const MALAY_WORDS = new Set(
  `awak bahawa bahagian berlakon bilakah cakap cuba duit faham fikir filem hendak kerana
  mahu mahukah nak pelakon sahaja sebarang semasa telefon wang watak`.split(/\s+/),
);

/** A request such as "Teach me a dua" has no question word, and its "me" and "a" are also Romance. */
const ENGLISH_REQUEST_WORDS = `compare define describe few find help list quote recite recommend show
  suggest summarise summarize teach translate write`;

export const LATIN_PROFILES: LanguageProfile[] = [
  {
    language: 'en',
    questionWords: 'how what when where which who why',
    words: `${FUNCTION_WORDS.en} ${ENGLISH_REQUEST_WORDS}
      again allowed always back best came come day does ever explain first
      give go going good know last like long look made make money music mean meaning means name need never new now
      old people play prayer right said say see take tell thank think time two use verse want way well
      work world year`,
    spelling: /^(wh|th)|..(ing|ght|ness|ly|ed|ship|ould)$/,
  },
  {
    language: 'de',
    questionWords: 'wann warum welche welcher welches wer wie wieso wo',
    words: `${FUNCTION_WORDS.de} bedeutet erkläre erlaubt erste ganz gebet geht gehen gern gut heißt
      heute immer jahr jetzt kommt leben machen macht mal nie sagen sagt tag tun weiß wieder zeit zwei`,
    spelling: /[äß]|sch|..(ung|ungen|keit|heit|lich|chen|cht|ten|ieren)$/,
  },
  {
    language: 'tr',
    questionWords:
      'hangi kaç kim kimdi kimdir midir misin misiniz mudur musun musunuz nasıl neden nedir nerede neydi',
    words: `${FUNCTION_WORDS.tr} açıkla artık ayet bozar bugün burada büyük caiz demek demektir evet
      gün güzel hayır iki ilk insan iyi kez lütfen şimdi son yeni`,
    spelling:
      /[ğış]|..(l[ae]r[iı]?n?|[dt][iu]r|yor(um|sun|du|uz)?|m[ae]k|[ae]c[ae]k|[iu]nd[ae]n?|d[iu]m)$/,
  },
  {
    language: 'bs',
    questionWords: 'gdje kada kako koliko šta zašto',
    words: `${FUNCTION_WORDS.bs} ajet čovjek dan danas dobro dova dozvoljeno hvala kaže ljudi mnogo
      molim nikad objasni ovdje sada sutra uvijek veoma više volim vrijeme vrlo želim znači znam`,
    spelling: /[čćđšž]|[lnv]j[aeu]|ije|..(ati|iti|ost|ima|ama|aju|uje|amo|ovi|og)$/,
  },
  {
    language: 'id',
    questionWords: 'apa apakah bagaimana berapa kapan kenapa mengapa siapa',
    words: `${FUNCTION_WORDS.id} anak arti artinya baik baru besar bila buku cara datang dunia gak
      gimana hari hukum ingin jangan jelaskan lain lama makan malam mau membuat memiliki nama nggak
      orang pergi pernah pertama rumah satu sekarang selalu sendiri sholat suka tahu tahun tak tempat
      terakhir tolong waktu`,
    spelling: /^(me[mn][bdgjy]|ber|pe[mn][bgy])...|...(nya|kan|kah)$/,
  },
  {
    language: 'fr',
    questionWords: 'combien pourquoi quand quel quelle quelles quels qui',
    words: `${FUNCTION_WORDS.fr} aime beaucoup bien bon chose deux dit encore explique ici jamais jour
      monde peu permis personne premier rien signifie temps toujours trop va vais verset veut veux`,
    spelling: /[èêœ]|é.|..(eux|aux|eau|ez|ait|ais|oir|ique|ment|eur|é)$/,
  },
  {
    language: 'ur',
    words: `${ROMANIZED_URDU_FUNCTION_WORDS} farz gunah hukum jaiz matlab parhna parhte roza tareeqa
      tarika tariqa waqt wuzu zaroori`,
  },
  {
    language: 'es',
    words: `a al algo aquí como con cuál cuando cuántos de del donde el ella en es esa ese eso esta
      estoy fue gusta ha hace hacer hay la las le lo los más me mi mucho muy nada no nos para pero por
      puede puedo que quién quiero se ser si significa sin sobre son soy su sus te tengo tiene todo tu
      un una y ya yo`,
    spelling: /[ñáíóú]|..(ado|ados|idad|amos|iendo|ando)$/,
  },
  {
    language: 'pt',
    words: `a ao as com como da das de do dos e ela ele em está eu fazer foi isso mais meu minha muito
      na não no o onde os para pode por posso qual quando que quem são se ser seu significa sobre sua
      tem um uma você`,
    spelling: /[ãõ]|[ln]h[ao]/,
  },
  {
    language: 'it',
    questionWords: 'chi cosa perché qual quando',
    words: `a abbiamo al alla anche che chi ci come con cosa da dei del della delle di dove e essere fa
      fare gli ha hai hanno ho i il in io la le lei lo loro lui ma mi mia mio molto nel nella noi non
      per perché più posso può qual quale quando quanti quanto quello questa questo qui se sei si sia
      siamo significa sono sta stato su sua suo ti tu tutti tutto un una voglio`,
    spelling: /[òì]|zz|cch|..(zione|ità|are|ato|ata|iamo|tto|tta|ono|ssi)$/,
  },
  {
    language: 'nl',
    questionWords: 'hoe hoeveel waar waarom wanneer wat welke wie',
    words: `aan al als ben betekent bij dan dat de deze die dit door een en er gaan gaat geen goed haar
      heb hebben heeft het hier hij hoe hoeveel ik in is je jij kan komt kun maar mag me met mij mijn
      moet naar niet nog of om ons ook op te tijdens uit van veel voor waar waarom wanneer was wat we
      weet welke werd wie wij wil wordt ze zich zij zijn zo zou`,
    spelling: /ij(k|n|d|f|$)|..(heid|aar|oor)$/,
  },
  {
    language: 'sw',
    words: `au baada cha gani hapa hii hiyo huu huyu je jinsi juu kama katika kila kuhusu kuna kuwa kwa
      kwamba kwenye la lakini lini maana mimi mtu na nani ngapi ni nini sana sasa si sisi vipi wa wakati
      wako wangu wapi watu wewe ya yako yake yangu yeye za`,
    spelling: /^(mw|[au]na[a-z]{3}|ni(na|li|me|ta)..|tu(na|li)..|wa(na|li)k|ali[a-z]{4})/,
  },
  {
    language: 'sq',
    words: `a ai ajo çfarë cila cili dhe do duhet e edhe është eshte i im ishte jam janë je ju ka kam
      kanë ke kjo ku kur kush ky me më mirë mund në nga një nje nuk për po pse që qe sa se shumë si të
      ti unë`,
    spelling: /ë|gj|xh|sht/,
  },
  {
    language: 'sv',
    words:
      'är att av betyder den det du ett får för från han har hon hur inte jag kan med när och på som till vad varför vem',
    spelling: /å/,
  },
  {
    language: 'so',
    words: 'ah ayaa iyo ka ku la maxaa maxay miyaa sida sidee soo waa waxa waxaa waxay yahay',
  },
  {
    language: 'pl',
    words: 'co czy dlaczego jak jest kiedy nie się w z że',
    spelling: /[ąęłńśźż]|[crs]z/,
  },
  { language: 'az', words: 'bir bu necə nə nədir olar üçün və', spelling: /ə/ },
];

export const ARABIC_SCRIPT_PROFILES: LanguageProfile[] = [
  {
    language: 'ar',
    words: `${FUNCTION_WORDS.ar} أريد اشرح اذكر عليه قال يجب يجوز`,
    spelling: /^[وبفك]?ال[^پچژگکیہے]{2,}$|[ةإىيك]|^أ/,
  },
  {
    language: 'fa',
    words: `${FUNCTION_WORDS.fa} امروز بگیرم توضیح خوب دارید دوست کار معنای نمی هیچ`,
    spelling: /[پچژگکی\u200C]/,
  },
  { language: 'ur', words: `${FUNCTION_WORDS.ur} طریقہ مطلب`, spelling: /[ٹڈڑںھےہۃۂپچژگکی]/ },
  { language: 'ps', words: 'څه څنګه دی ده په چې', spelling: /[ټډړږښځڅڼېۍګ]/ },
  { language: 'ckb', words: 'چییە چۆن لە بۆ', spelling: /[ڕڵێۆە]/ },
];

/** franc confuses the languages of these scripts in short texts. */
export const OTHER_PROFILES: LanguageProfile[] = [
  {
    language: 'ru',
    words: 'в вы где и как когда кто ли меня мне можно на не он почему с такое ты что это я',
    spelling: /[ыэё]/,
  },
  { language: 'uk', words: 'коли можна таке хто це чи чому що як', spelling: /[іїє]/ },
  { language: 'sr', words: 'да је како ли се шта', spelling: /[јљњђћџ]/ },
  { language: 'hi', words: 'और कब का की के कैसे को कौन क्या नहीं में मैं से है हैं' },
];
