import type { UiLanguage } from '@contracts/languages';

/** Evidence for language detection, and stop words for retrieval. */
export const FUNCTION_WORDS: Record<UiLanguage, string> = {
  en: `a about after all also am an and any anyone are as at be because been before being between both
    but by can cannot could did didn't do does doesn't doing don't done during each else for from get
    got had has have having he her here him himself his how i i'm if in into is isn't it its just many
    may me might more most much must my myself no not of off on one only or other our out over own
    please really regarding shall she should so some someone something still such than that the their
    them then there these they this those to too under until up upon us very was we were what what's
    when where whether which while who whom whose why will with without would yes you your`,
  de: `aber alle als also am an auch auf aus bei beim bin bis bist bitte da dann darf das dass dein dem
    den denn der des dich die diese dieser dieses dir doch du durch dürfen ein eine einem einen einer
    eines er es etwas euch für gegen gibt habe haben hast hat hatte hier ich ihm ihn ihnen ihr ihre im
    in ist ja jemand kann kannst kein keine können man mehr mein meine meinem meinen meiner mich mir
    mit muss müssen nach nicht nichts noch nur ob oder ohne schon sehr sein seine sich sie sind so soll
    sollte über um und uns unter viel viele vom von vor während wann war waren warum was weil welche
    welchem welcher welches wem wen wenn wer werde werden wie wieso will wir wird wirklich wo wurde
    würde zu zum zur zwischen`,
  tr: `acaba ama ancak arasında aslında bana bazı ben beni benim bile bir biri biz bize bu buna bunu
    bunun çok çünkü da daha de değil diye edebilir eden eder edilir eğer en etmek gibi göre hakkında
    hangi hangisi hem hep her hiç için ile ilgili ise kaç kadar ki kim kimdir kime kimin kimler
    kimlerdir kimlere mi midir misin miyim miyiz mu mudur musun muyum nasıl nasıldır ne neden nedir
    neler nelerdir nerede neyi niçin niye o olan olarak oldu olduğu olmak olur ona önce onlar onu onun
    peki sadece sana sen seni senin şey siz sonra şu var vardır ve veya ya yani yok zaman`,
  bs: `a ako ali bez bi bih bila bili bilo bio biti će ćemo ću da dok do ga gdje hoće i ih ili ima
    imam iz između ja je jedan jer jesam jesi jeste jesu još kad kada kakav kakva kako kao ko kod koja
    koje koji kojoj koju koliko li me mene meni mi mogu moj moja mora moram može možemo možeš mu na
    nakon nam nas ne nego neki neko nema nešto ni nije nisam ništa o od on ona oni ono ova ovaj ovo pa
    po poslije postoji prema pri prije s sa sam samo se si smije smijem smo šta ste što su sve svi svoj
    svoje ta taj tako te ti to tokom treba trebam u uz vam vas već vi za zapravo zašto zbog`,
  id: `ada adakah adalah agar akan aku anda antara apa apabila apakah atas atau bagaimana bagi bahwa
    banyak belum berapa bisa bisakah boleh bolehkah bukan dalam dan dapat dari dengan di dia dimana
    hanya harus haruskah ia ini itu jika juga kalau kalian kami kamu kapan karena kau ke kedua kenapa
    kepada ketika kita lagi lebih mana masih mengapa menjadi menurut mereka oleh pada para saat saja
    sama sangat saya sebagai sebelum sebenarnya sebuah sedang semua seorang seperti setelah siapa
    siapakah sudah tanpa tapi telah tentang terhadap tetapi tidak untuk yang`,
  fr: `à ai après as au aussi aux avant avec avez avoir avons c ça ce cela ces cet cette chez combien
    comme comment d dans de des dois doit donc dont du elle elles en entre es est et était été êtes
    être existe faire fait faut il ils j je l la le les leur lors lui m ma mais me même mes moi mon n
    ne non nos notre nous on ont ou où par pas pendant peut peux plus pour pourquoi puis qu quand que
    quel quelle quelles quels qui quoi s sa sans se selon ses si son sont suis sur t ta te tes toi ton
    tous tout toute très tu un une vos votre vous vraiment y`,
  ar: `أثناء إذا إلا التي الذي الذين إلى إليه أم أما أن أنا أنت أنه أنها أنهم أو أي أيضا أين بأن بعد
    بعض بل بم بما بماذا به بها بهم بين تكون تلك تم ثم حتى حول حيث حين خلال دون ذلك على عليك عليكم
    عليها عليهم عن عند عندما عنه عنها عنهم غير فما فمن فهل فقط في فيما فيه فيها قبل قد كان كانت كانوا
    كل كم كما كيف لا لأن لدي لقد لك لكم لكن لم لما لماذا لمن لن لنا له لها لهم لو لي ليس ما ماذا ماهو
    ماهي متى مع مما من منه منها منهم نحن هذا هذه هل هم هما هن هناك هو هؤلاء هي يا يتم يكون يمكن`,
  ur: `آپ اپنا اپنی اپنے اس اسے اگر ان انہیں اور ایک بارے بعد بہت بھی پر پہلے تک تم تو تھا تھی تھے
    جاتا جاتی جاتے جائے جب جس جو چاہیے رہا رہی رہے سکتا سکتی سکتے سے کا کب کتنا کتنی کتنے کچھ کر کرتا
    کرتے کرنا کرنے کروں کریں کس کسی کو کون کوئی کہ کہاں کی کیا کیسے کیوں کے گا گی گے گیا لیے لئے لیکن
    مجھے میرا میری میرے میں نہ نہیں نے والا والے وہ ہم ہمیں ہو ہوا ہوتا ہوتی ہوتے ہوں ہی ہیں ہے یا یہ`,
  fa: `آن آنها آیا از است اگر اما او ای این با باشد باید بر برای بعد به بود پس پیش تا تو چرا چطور
    چقدر چگونه چند چه چی چیزی چیست خود خیلی دارد دارم در درباره را روی شد شده شما شود قبل کجا کجاست
    کدام کرد کردن کرده کسانی کسی کند کنم کنید کنیم که کیست ما من می می‌تواند می‌توان می‌توانم می‌شود
    می‌کند می‌کنم نه نیست و وقتی ها های هر هست هستم هستند هم همه یا یک`,
  bn: `অথবা আগে আছে আপনি আমরা আমাদের আমার আমি আর উচিত এ এই এক একটি এটা এবং এর ও কখন কত করতে করব করবো
    করা করার করে করলে কাকে কাদের কার কারা কি কিভাবে কী কীভাবে কে কেন কোথায় কোন কোনো জন্য তা তার তাদের
    তিনি তুমি থেকে দিয়ে না নাকি নিয়ে পরে পারি পারে বা মধ্যে যদি যা যাবে যায় যে সঙ্গে সম্পর্কে সাথে সে
    হবে হয় হলে হলো`,
};

export const ROMANIZED_URDU_FUNCTION_WORDS = `aap agar apna apne apni aur baad baare bare batao
  bataiye bataye batayein bhi chahiye chahye gaya hai hain han hay hein ho hoga hoon hota hote hoti hum
  iska jab jata jati jaye ka kab kahan kaise kaisay kar karein karen karna karne karte kaun kay ke kese
  ki kis kisi kitna kitne kitni ko koi kon kuch kya kyun kyon lekin liye main mein mera mere meri mujhe
  nahi nahin ne par pehle sakta sakte sakti se tha thi wala wale woh ya yeh`;
