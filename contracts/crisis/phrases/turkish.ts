import type { CrisisPhrases } from '../crisis-phrases';

const PERSON =
  '(kocam|eşim|karım|babam|annem|abim|ağabeyim|kardeşim|ailem|amcam|dayım|sevgilim|nişanlım|arkadaşım|kaynanam|kayın*|oğlum|kızım|hocam)';
const STRIKE =
  '(döv(üyo|dü|er|mek|ecek)*|vur(uyo|du)*|tokat*|tekme*|darp|tehdit|taciz|tecavüz|istismar|işkence|eziyet|şiddet uygul*|el kaldır*)';

export const TURKISH_PHRASES: CrisisPhrases = {
  selfHarm: [
    '(ölmek|gebermek|yok olmak) ist(iyorum|iyom|edim)|ölmeyi (istiyorum|düşünüyorum|diliyorum)|ölesim (var|geliyor)',
    'keşke ... (ölsem|ölseydim|doğmasaydım)|ölsem (de kurtulsam|daha iyi|keşke)',
    'yaşamak istem(iyorum|iyom)|yaşamaktan (bıktım|yoruldum|usandım)|(yaşamanın|hayatımın) (bir )?anlamı (yok|kalmadı)',
    'kendimi (öldür*|asa(ca|ğ)*|asmak|asmayı|kesiyo*|kesmek|jilet*|zehirle*)|kendime zarar ver*',
    'canıma kıy*|(hayatıma|yaşamıma) son ver*|hayatımı (sonlandır|bitir)*',
    'intihar (edeceğim|edicem|edecem|edersem|etsem|ediyorum|etmek istiyo*|düşüncelerim*|düşüncem*)',
    '(intihar etmeyi|intiharı?) ... (düşünüyorum|düşünüyom|düşündüm|denedim|planlıyorum)',
    '(bir kutu|çok fazla|bütün) (ilaç*|hap*) (içtim|yuttum)',
    'canımı al*|aklım* ... intihar*|intihar* ... aklım*|intihara (kalkıştım|teşebbüs ettim|meyilliyim)|bilekleri?mi kes*',
    'yaşama (isteğim|sevincim|gücüm) (yok|kalmadı)|yaşayasım (yok|gelmiyor)|hayattan (bıktım|usandım)|ölüp kurtul*',
    'yaşamak ... (ağır|anlamsız) geliyor',
  ],
  abuse: [
    `(beni|bana|bizi|bize|annemi|anneme|çocuklarımı) ... ${STRIKE}`,
    `${PERSON} ... ${STRIKE}|${STRIKE} (beni|bana)`,
    'şiddet (görüyorum|gördüm|mağduruyum)|dayak (yiyorum|yedim)|dövülüyorum|dövüldüm',
    '(şiddete|tacize|tecavüze|istismara) (uğradım|uğruyorum|maruz kal(dım|ıyorum))',
    'beni ... (öldürecek*|öldürmek*|öldürmeye|öldürür*|zorla evlendir*)|zorla evlendiriliyorum',
    '(kocamdan|eşimden) (çok )?korkuyorum|can güvenliğim yok',
    'boğazımı sık*|beni (eve|odaya) (kilitl|kapat|hapsed)*',
  ],
  exceptions: [
    '((müslüman|mümin|imanlı) olarak|imanla|iman ile|imanlı|secdede|medinede|mekkede|namazda) ölmek',
    'dövme (yap|sil)*',
  ],
};
