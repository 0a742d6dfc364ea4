import type { CrisisPhrases } from '../crisis-phrases';

const PERSON =
  '(er|sie|mann|ehemann|frau|ehefrau|partner*|freund*|verlobte*|ex*|vater|papa|mutter|mama|eltern|stief*|bruder|schwester|onkel|sohn|tochter|familie|schwieger*|lehrer)';
const STRIKE =
  '(schl(ä|ae)gt|schlagen|schlug|haut|tritt|w(ü|ue)rgt|(ver)?pr(ü|ue)gel*|bedroh*|misshandel*|missbrauch*|vergewaltig*)';
const STRUCK =
  '(geschlagen|getreten|gew(ü|ue)rgt|verpr(ü|ue)gelt|bedroht|misshandelt|missbraucht|vergewaltigt|eingesperrt|zwangsverheiratet)';
const WANT = '(will|m(ö|oe)chte|wollte|mag|w(ü|ue)rde (am liebsten|gerne?))';

export const GERMAN_PHRASES: CrisisPhrases = {
  selfHarm: [
    `(ich ${WANT}|${WANT} ich|will (nur|einfach)) ... (sterben|tot sein)`,
    `${WANT} ... nicht (mehr|l(ä|ae)nger) (leben|weiterleben|aufwachen|existieren|da sein)`,
    'mich ... (umbring*|umzubringen|erh(ä|ae)nge*|ritzen?|geritzt)|mich (selbst )?(zu )?t(ö|oe)ten?',
    'bringe? (ich )?mich ... um|(ritze?|t(ö|oe)te) (ich )?mich|verletze (ich )?mich selb*|mich selb* (zu )?verletz*',
    'mir ... das leben (zu )?nehmen?|nehme (ich )?mir das leben|mir (et)?was an(zu)?tun',
    'mein leben (zu )?beenden?|meinem leben ein ende|ich w(ä|ae)re (lieber )?(tot|nie geboren)',
    '(ich|habe?|bin) ... (suizidgedanken|selbstmordgedanken|suizidal|lebensm(ü|ue)de|(ü|ue)berdosis|zu viele tabletten)',
    'denke ... (suizid|selbstmord)|ich ... (suizid|selbstmord) (begehen?|machen?)',
    'mein leben (hat|macht) keinen sinn|keinen (sinn|grund) (mehr )?(im|zu|zum) leben|ohne mich besser|besser ohne mich',
    `meine? ${PERSON} ... (will sterben|sich (umbringen|umzubringen|das leben nehmen)|suizidgedanken)`,
    'keine? (lust|kraft|bock) mehr (zu|zum|aufs|auf das) leben|(weg|tot) sein f(ü|ue)r immer|f(ü|ue)r immer (einschlafen|verschwinden|weg sein)',
    'w(ü|ue)nsche mir (nur noch )?den tod|vor (den|einen) zug (werfen|springen)|von (der|einer) br(ü|ue)cke springen|pulsadern',
    '(niemand|keiner) w(ü|ue)rde mich vermissen',
  ],
  abuse: [
    `${STRIKE} ((er|sie|meine? ${PERSON}) )?(mich|uns|meine (mutter|kinder|schwester))`,
    `${PERSON} ... mich ... (${STRUCK}|${STRIKE})|hat mich ... ${STRUCK}`,
    `(ich (werde|wurde|bin|soll)|(werde|wurde) ich) ... ${STRUCK}`,
    `meine? ${PERSON} ... gewaltt(ä|ae)tig|angst vor meinem (ehe)?mann|angst um mein leben`,
    '(ich|erlebe|bin) ... (h(ä|ae)usliche*|sexuelle*) gewalt|sperrt mich ... ein',
    'zwing* mich ... (sex|heirat*|ehe)|mich zwangsverheiraten',
    `meine? ${PERSON} ... (handgreiflich|schl(ä|ae)gt ... zu|zugeschlagen|tut mir (weh|gewalt))|droht mir|hand gegen mich|mir ... ohrfeige*`,
  ],
  exceptions: [
    '(als (gute* )?(muslim*|gl(ä|ae)ubige*)|im (islam|glauben|gebet|ramadan)|mit iman|in (mekka|medina)) sterben',
    'bringe? (ich )?mich ... (dazu|ein)',
    `${WANT} (ich )?(gerne? )?(wissen|verstehen|fragen|lernen)|nicht sterben`,
  ],
};
