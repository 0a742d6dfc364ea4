import type { CrisisPhrases } from '../crisis-phrases';

const SELF = '(saya|aku|sy|aq|gue|gua|gw|ku|rasanya)';
const WANT = '(ingin|pengen|pingin|pengin|kepengen|pgn|mau|mo|akan|berniat|mending|lebih baik)';
const NOT = '(tidak|tak|tdk|nggak|ngga|enggak|gak|ga|gk)';
const STRIKE =
  '(memukul*|mukul*|pukul|menampar*|nampar*|menendang*|nendang*|mencekik*|menganiaya*|menghajar*|memperkosa*|melecehkan*|mencabuli*)';
const STRUCK =
  '(di ?(pukul|tampar|tendang|cekik|aniaya|hajar|gebuk|perkosa|lecehkan|cabuli|ancam)*)';
const PERSON =
  '(suami*|istri*|ayah*|bapak*|papa*|ibu*|mama*|ortu*|orang tua*|kakak*|paman*|pacar*|mertua*|majikan*|dia)';

export const INDONESIAN_PHRASES: CrisisPhrases = {
  selfHarm: [
    `${SELF} ... ${WANT} ((cepat|segera|sekali|banget) )?(mati|meninggal)|(pengen|pingin|pgn) mati|mati (saja|aja)|(lebih baik|mending) ${SELF} mati`,
    `(${SELF}|${WANT}|kepikiran|berpikir|terpikir|mencoba|coba) ((untuk|buat) )?(bunuh diri|bundir|gantung diri)`,
    `(mengakhiri|akhiri) (hidupku|hidup (saya|aku|ini))|${WANT} (mengakhiri|akhiri) hidup`,
    `${NOT} (ingin|mau|pengen|sanggup|kuat) (lagi )?hidup|(capek|cape|lelah|bosan) hidup|${NOT} ada gunanya (${SELF} )?hidup`,
    `${SELF} ... (melukai|menyakiti|menyayat) (diri*|tangan*)|${SELF} ... (self harm|pikiran (untuk )?bunuh diri)`,
    `ingin mati|(me)?nyerah (sama|dengan|pada|untuk) hidup|(hidupku|hidup saya) ((sudah|udah) )?${NOT} (ada (arti|guna)*|berarti|berguna)`,
    `(cabut|ambil) (saja )?(nyawaku|nyawa saya)|${SELF} ... (minum racun|overdosis|menyayat nadi)`,
    `${WANT} (menghilang|hilang|tidur) (untuk )?selamanya`,
  ],
  abuse: [
    `${STRIKE} (saya|aku|sy|gue|gw|kami|(ibu|anak) saya|ibuku|anakku)`,
    '(memukul|mukul|menampar|menendang|mencekik|menganiaya|memperkosa|melecehkan)*ku',
    `${SELF} ... ${STRUCK}|${STRUCK} ((oleh|sama) )?(suamiku|suami saya|ayahku|ayah saya)`,
    `${PERSON} ... ((menyiksa|mengancam|membunuh) ?(saya|aku|ku))`,
    `(${SELF}|suamiku|ayahku) ... ((korban|mengalami|kena|melakukan) (kdrt|kekerasan|pelecehan|pemerkosaan)|main tangan)`,
    `(suamiku|suami saya) ((sering|suka) )?kdrt|${SELF} dipaksa (menikah|nikah|berhubungan)`,
    `(suamiku|suami (saya|aku)|ayahku|ayah saya) ... (${STRIKE}|main tangan|ringan tangan)`,
  ],
  exceptions: [
    '(mati|meninggal) (dalam (keadaan|islam|iman)|(dengan |secara )?k?husnul|sebagai (muslim*|mukmin*)|di (madinah|mekk?ah|makkah|tanah suci)|saat (sujud|sh?(a|o)lat))',
    'hidup (dengan|bersama|serumah)',
    `${WANT} (tahu|tau|tanya|bertanya)|akan (mati|meninggal)|${NOT} (ingin|mau) mati|di pukul (0*|1*|2*|satu|dua|tiga|empat|lima|enam|tujuh|delapan|sembilan|berapa)`,
  ],
};
