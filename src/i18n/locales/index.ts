import ar from './ar.json';
import bn from './bn.json';
import bs from './bs.json';
import de from './de.json';
import en from './en.json';
import fa from './fa.json';
import fr from './fr.json';
import id from './id.json';
import tr from './tr.json';
import ur from './ur.json';

export const LOCALES = { en, de, tr, bs, ar, id, ur, bn, fa, fr };
