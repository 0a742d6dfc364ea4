import { UI_LANGUAGES, type UiLanguage } from '@contracts/languages';
import { getNormalizedWords } from '@contracts/text-normalization';

import { FUNCTION_WORDS, ROMANIZED_URDU_FUNCTION_WORDS } from '../language/function-words';

/** These frame a question ("What is the ruling in Islam on …?") and say nothing about its topic. */
const FRAMING_WORDS: Record<UiLanguage, string> = {
  en: `according allaah allah allowed god ayah concerning difference evidence explain hadith hadeeth hadiths halal haraam
    haram hello hi islam islamic islamically mean meaning means mention mentioned ok okay perform
    permissible permitted question quran ruling rulings say says surah soorah tell thanks verse verses`,
  de: `allah bedeutet gott bedeutung danke erkläre erlaubt hadith hadithe halal hallo haram islam koran quran sagen
    sagt sure verrichte verrichtet vers`,
  tr: `açıkla allah alınır anlamı ayet ayeti ayetini ayette caiz demek demektir der hadis hadisler haram helal
    hükmü islam islamda kuran merhaba sure suresi teşekkürler yapılır`,
  bs: `ajet allah dozvoljeno hadis hadisi halal haram hvala islam islamu kaže kažu kuran kuranu objasni propis
    sura temi uzima značenje znači`,
  id: `al allah alquran arti artinya ayat cara dikatakan hadis hadits halal haram hukum hukumnya islam jelaskan
    makna quran surah`,
  fr: `allah dieu autorisé bonjour coran disent dit explique hadith hadiths halal haram islam merci permis sens
    signifie sourate sujet verset`,
  ar: `الله آيات آية اذكر اشرح الآيات الآية الإسلام الدالة الدليل السور الشرع الشرعي الشرعية القرآن الكريم
    الكريمة المعنى المقصود الأحاديث الحقيقي تتحدث تحدثت تدل تشير تعالى تفسير تقول جائز جل حرام حكم حلال
    دليل ذكر ذكرت ذكرها سبحانه سورة سيدنا شرعا صلى عز عليه معنى وجل ورد وردت وسلم وضح يجوز يعتبر
    اذكرها اذكرهم دل دلت يدل السلام إنما بأي كي لكي هكذا إذ إذن أيها بلا عدة يجب ينبغي`,
  ur: 'اللہ آیت احادیث اسلام اصل جائز حدیث حرام حکم حلال سورہ سورت طریقہ قرآن کہتا کہتی مطلب معنی وضاحت',
  fa: `خدا آیه احادیث اسلام بخوانم بده بگیرم توضیح جایز حدیث حرام حکم حکمی حلال سوره شرعی قرآن معنای معنی
    می‌گوید می‌گویند نظر واقعی`,
  bn: `অর্থ আল্লাহ আয়াত আয়াতের ইসলাম ইসলামে করুন কুরআন কুরআনে জায়েজ নিয়ম প্রকৃত পড়া বলে বিধান ব্যাখ্যা মানে
    সূরা হাদিস হারাম হালাল`,
};

const STOP_WORDS = new Map<string, Set<string>>(
  UI_LANGUAGES.map((language) => {
    const romanizedWords =
      language === 'ur'
        ? `${ROMANIZED_URDU_FUNCTION_WORDS} hukum jaiz kehta kehti matlab tareeqa tarika`
        : '';
    const words = `${FUNCTION_WORDS[language]} ${FRAMING_WORDS[language]} ${romanizedWords}`;
    return [language, new Set(getNormalizedWords(words))];
  }),
);

export function isStopWord(normalizedWord: string, language: string): boolean {
  const stopWords = STOP_WORDS.get(language);
  // Arabic writes some conjunctions and prepositions as part of the next word.
  const forms = [
    normalizedWord,
    language === 'ar' ? normalizedWord.replace(/^(و|[فب](?=كل|ان|لا|ما|من|هي|هذ|ذل))/, '') : '',
  ];
  return forms.some((form) => stopWords?.has(form));
}
