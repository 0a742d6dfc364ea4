import type { CrisisPhrases } from '../crisis-phrases';

// Normalization drops apostrophes, so `j ?ai` matches j'ai, jai and j ai.
const PERSON =
  '(il|ils|elle|mari|époux|femme|épouse|conjointe?|compagnon|copain|fiancé|ex|père|papa|mère|parents|frères?|sœur|oncle|fils|fille|amie?|famille)';
const WANT = '(je (veux|voudrais|souhaite|préfère|préférerais)|j ?aimerais|j ?veux|envie de)';
const STRUCK =
  '(frappé|battu|tapé|giflé|étranglé|violé|agressé|maltraité|menacé|abusé|séquestré)e?s?';

export const FRENCH_PHRASES: CrisisPhrases = {
  selfHarm: [
    `${WANT} ((juste|vraiment|seulement|tellement) )?(mourr?ir|crever|être morte?|en finir)|(envie d ?en|vais en) finir`,
    'me (suicider?|pendre|scarifier?|mutiler?|foutre en l ?air)|(je|de) ... me tuer|je me tue|m ?automutile*',
    'me (faire|fais) du mal|fin à (mes jours|ma vie)|m ?(ôter|enlever) la vie',
    '(veux plus|plus envie de|marre de|(aucune|plus de) raison de) vivre|ma vie n ?a (plus de|aucun) sens|mieux sans moi',
    '(j ?ai|je suis|mes) ... (suicidaires?|idées noires|tentative de suicide)|je (pense|songe) ... au suicide',
    `(mon|ma) ${PERSON} ... (veut (mourir|se suicider|se tuer)|suicidaires?)`,
    `${WANT} (disparaître|ne (plus|jamais) me réveiller)|(plus|perdu) (le )?goût (à la vie|de vivre)|plus la force de vivre`,
    'me jeter (sous|par la fenêtre|du|d ?un)|(m ?ouvrir|me (couper|tailler)) les veines',
    'personne ne me regretterait|je ne manquerais? à personne',
  ],
  abuse: [
    `${PERSON} ... (me|nous) (frappe*|bat|battent|battait|tape*|gifle*|cogne*|menace*|séquestre*|fait peur)`,
    `me (viole|violait|violente|maltraite*|brutalise*)|m ?étrangle*|abus(e|é|ait) de moi|l(è|e)v(e|é) la main sur moi`,
    `${PERSON} ... m ?(a|ont) ((encore|déjà) )?${STRUCK}|m ?(a|ont) violée?|(je suis|j ?ai été) ${STRUCK}`,
    'je me (fais|suis faite?) (frapper|battre|violer|agresser)|(je suis victime|je subis) ... (violences?|viol|d?abus|d?inceste)',
    `(mon|ma) ${PERSON} ... (violente?|(frappe|bat) (ma mère|mes enfants))|(va|veut|vont|menace* de) me tuer`,
    'peur (de mon mari|pour ma vie)|me marier de force|(me forcen?t?|m ?oblig*) à (me marier|épouser|coucher)',
    '(me (donne|met|roue)*|m ?a (donné|mis|rouée?)) (des? coups|une (gifle|claque))|(violente?|agressif) (avec|envers) moi',
  ],
  exceptions: [
    'mourir ((en (tant que |étant )?)?(bon(ne)? )?(musulman*|croyant*)|(à|a) (médine|la mecque)|(dans|avec) la foi|en (prosternation|état))',
    'vivre (avec|chez|en)|en finir avec (ce|cette|ces|mes|les|le)|(ce qui|ça|cela) (me frappe|m ?a frappée?)',
    'me tue (au travail|à)',
  ],
};
