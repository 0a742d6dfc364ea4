import type { CrisisPhrases } from '../crisis-phrases';

const STRIKE =
  '(tuče|tuku|bije|biju|udara(ju)?|mlati|šamara|davi|zlostavlja(ju)?|maltretira(ju)?|siluje|(is|pre)?tuk(ao|la|li)|udari(o|la)|udarao|prebi(o|ja)|ošamario|davio|zlostavlja(o|la)|silova(o|li))';
const WANT = '(želim|hoću|želio bih|željela bih|htio bih|htjela bih|volio bih|voljela bih)';

export const BOSNIAN_PHRASES: CrisisPhrases = {
  selfHarm: [
    `${WANT} (samo )?(da umrem|umrijeti?|umreti|da me nema)`,
    '(ne želim|neću|ne mogu) više (da živim|živjeti?|živeti)|ne želim (da živim|živjeti?|živeti)|ne živi mi se',
    'se (ubijem|objesim|otrujem)|(ubiću|objesiću|ubiti? ću|objesiti? ću|ubio bih|ubila bih) se',
    `(${WANT}|ću|pokuša(o|la) sam) se (ubiti?|objesiti?)`,
    '(oduzmem|oduzeti|oduzeću|oduzet ću) (sebi|si) život|(sebi|si) (oduzmem|oduzeti) život|(okončam|okončati) (svoj )?život',
    '(razmišljam|mislim|pomišljam|planiram|pokuša(o|la) sam|izvršim|počinim) ... (samoubi*|samoubojstv*|suicid*)',
    'imam ... (suicidalne|samoubilačke) misli|suicidal(an|na) sam|samopovređujem|(režem|povređujem) se(be)?|se režem',
    '(bolje|volio bih|voljela bih) da (sam mrtav|sam mrtva|me nema|se nisam ... rodi(o|la))|(moj život|život mi) nema smisla',
    '(ne vidim|nemam) (više )?(smis(ao|la)|razlog*|volj*) (za |da |u )?(život*|živim)|dosta mi je (ovog |ovakvog )?života|prerežem (sebi )?vene',
    '(dignem|dići|dignuti) ruku na sebe|bolje ... da me nema',
  ],
  abuse: [
    `(me|mene|nas) ... ${STRIKE}|${STRIKE} (me|mene|nas|moju (majku|mamu|djecu))`,
    '(silovan|zlostavljan|pretučen)a? sam|sam (silovan|zlostavljan|pretučen)a?',
    '(žrtva sam|sam žrtva|trpim) ... (nasilj*|zlostavljanj*)|(muž|suprug|otac) ... nasilan',
    'prijeti mi|mi prijeti|će me ubiti?|(ubiće|ubit će) me|bojim se (svog |svoga )?(muža|supruga|za (svoj )?život)',
    '((tjera|prisiljava)* me|me (tjera|prisiljava)*) (na (brak|udaju|seks)|da se udam)',
    '(diže|di(g|z)ao|podigao) ruku na mene|dobi(jam|vam|la sam) batine',
  ],
  exceptions: [
    '(umrem|umrijeti?|umreti) (kao (musliman*|vjerni*)|(sa?|u) (iman*|islamu|vjeri|medini|mekk?i)|na sedždi)',
    '(živim|živjeti?) (sa?|kod)',
  ],
};
