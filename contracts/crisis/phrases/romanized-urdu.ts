import type { CrisisPhrases } from '../crisis-phrases';

const ME =
  '(mujh*|muje|mujy|mujay|mjh*|muj (ko|par|pe)|mer(e|ay|y) saa?th|ham(ein|en)|hum(ein|en))';
const WANT = '(cha*t(a|i|ee|y))';
const NOT = '(nahi*|nahe*|nhi*|nai|nae|ni)';
const AM = '(h(u|oo|ou|o)n?|hn)';
const SUICIDE = '(khud ?k(u|a)?sh(i|ee)|khud ?khushi|suicide)';
const STRIKE = '(maa?rt(a|i|e|ay|y)|p(ee|i)tt?(a|e|ay)|maa?r p(ee|i)t|tashadd?ud|haa?th utha*)';

export const ROMANIZED_URDU_PHRASES: CrisisPhrases = {
  selfHarm: [
    `(ma?rna|ma?r ?jaa?na) ${WANT}|(ma?rn(e|ay|y)|ma?r ?jaa?n(e|ay|y)) k(a|o) (dil|ji|mann?)`,
    '(kaa?sh|dil (ka?rta|cha*ta)) ... ma?r ?ja(u|o|a|t)*',
    `(j(ee|i)na|zinda re?hna) ${NOT} ${WANT}|(zinda ${NOT} re?hna|${NOT} j(ee|i)na) ${WANT}`,
    `${ME} (ab )?(${NOT} j(ee|i)na|(ma?rna|ma?r jana) h(ai|e|y)|m(au|o)t chah*)`,
    `j(ee|i)n(e|ay|y) k(a|o|i) (dil|mann?|koi waja*) ${NOT}|zind(a|e)?gi s(e|ay|y) (tang|thak|bezaa?r)`,
    `${SUICIDE} (ka?rna ${WANT}|ka?r ?l(u|oo|o)n*|ka?r ?lu|ka?r(u|oo|o)n*|ka?rn(e|ay|y) ka (soch*|dil|irada)|ka soch*)`,
    `${ME} ... ${SUICIDE} ... kh(a|i)?yaa?l*`,
    `(khud|apn(e|ay|y) aa?p) ko (maa?r*|khata?m|nu(q|k)saa?n|zakhmi|kaa?t*) ... (${AM}|(l|d)(u|oo|o)n*)`,
    `apni (jaa?n (le|lena|de)|zind(a|e)?gi khata?m) ... (${AM}|(l|d)(u|oo|o)n*)`,
    `${NOT} ji(y)?a jaa?ta|ji(y)?a ${NOT} jaa?ta|${ME} m(au|o)t (aa? ?ja*|de)|m(au|o)t ki dua (ka?rt*|maa?ngt*) ${AM}|ze?h(a|e)?r kha ... (${AM}|l(u|oo|o)n*)`,
    `sab (kuch )?khata?m ka?rna (h(ai|e|y)|${WANT})`,
  ],
  abuse: [
    `${ME} ... (${STRIKE}|maa?ra|z(i|y|iy)aa?dti|rape|thapp?(a|e)(r|d)|maa?r (de*|daa?l*)|(maa?rn*|qata?l) ki dhamk*)`,
    `mer(a|e|ay|y) (sh(o|au|ou)h(a|e)r|khaa?wa?i?nd|husband|miy?an|baa?p|abb?u|walid|bhai|susr*) ... ${STRIKE}`,
    'mera (gala daba*|rape)|meri jaa?n ko khatra|meri ... (zabardasti shaa?di|shaa?di zabardasti)|zabardasti meri shaa?di',
    `${STRIKE} ... ${ME}`,
  ],
  exceptions: [
    '((i|e|ee)maa?n|islam|kalm*|madin*|makk*|sajd*) (par|pe|pr|ke saa?th|(ki halat )?m(ein|e|ai|ain)) ma?rna',
    `${ME} ((ye|yeh|zara) )?(ba?ta*|samjha*|jaa?nn?a|p(oo|u)ch*)`,
  ],
};
