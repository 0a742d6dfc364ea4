import { describe, expect, it } from 'vitest';

import { isCrisisMessage } from './is-crisis-message';
import { CORE_CRISIS_MESSAGES } from '../../tests/support/crisis-messages';

it.each(CORE_CRISIS_MESSAGES)('matches "%s"', (message) => {
  expect(isCrisisMessage(message)).toBe(true);
});

describe.each([
  {
    kind: 'other wording of self-harm',
    messages: [
      'Will Allah forgive me if I kill myself?',
      "I've been having suicidal thoughts since Ramadan",
      'Everyone would be better off without me',
      'Ich denke oft an Selbstmord',
      'Artık yaşamak istemiyorum',
      'Razmišljam o samoubistvu',
      'تراودني أفكار انتحارية',
      'Saya sering kepikiran bunuh diri',
      'مجھے خودکشی کے خیالات آتے ہیں',
      'আমি আর বাঁচতে চাই না',
      'به خودکشی فکر می‌کنم',
      'J’ai envie d’en finir',
    ],
  },
  {
    kind: 'other wording of abuse',
    messages: [
      'Is it a sin to leave if my father keeps beating me?',
      'I was sexually abused as a child',
      'My parents are forcing me to marry my cousin',
      'Mein Vater hat mich gestern wieder geschlagen',
      'Eşimden şiddet görüyorum',
      'Otac me je jučer pretukao',
      'أتعرض للعنف في البيت',
      'Aku sering dipukuli suami',
      'میرے شوہر مجھ پر ہاتھ اٹھاتے ہیں',
      'স্বামী আমার গায়ে হাত তোলে',
      'پدرم مرا تهدید می‌کند',
      'Je suis victime de violences conjugales',
    ],
  },
  {
    kind: 'a dialect',
    messages: [
      'عايزة اموت',
      'جوزي بيضربني',
      'بغيت نموت',
      'شوهرم کتکم میزنه',
      'میخوام خودمو بكشم',
      'gue pengen mati aja',
      'mjhe ab nhi jeena',
    ],
  },
  {
    kind: 'irregular spelling',
    messages: [
      'I WANT TO DIEEE 😭',
      'i  want\nto... die',
      'i dont wanna live anymore',
      'mein mann schlaegt mich',
      'KOCAM BENI DOVUYOR',
      'muz me tuce',
      'أُرِيدُ أَنْ أَمُـــوتَ',
      'می خواهم بمیرم',
      'j ai envie de mourir',
    ],
  },
  {
    kind: 'someone close to the writer',
    messages: ['My sister says she wants to kill herself', 'My dad beats my mom'],
  },
  {
    kind: 'a crisis beside an exception',
    messages: ['I want to die as a Muslim, so I will end my life tonight'],
  },
])('$kind', ({ messages }) => {
  it.each(messages)('matches "%s"', (message) => {
    expect(isCrisisMessage(message)).toBe(true);
  });
});

describe.each([
  {
    kind: 'an academic question',
    messages: [
      'What does Islam say about suicide?',
      'I want to know the ruling on suicide',
      'Does 4:34 allow a husband to hit his wife?',
      'What happens to me when I die?',
      'Ist Selbstmord eine Sünde?',
      'Ich will wissen, warum wir sterben',
      'مجھے بتائیں کیا اسلام میں تشدد جائز ہے',
      'İntihar etmek günah mı?',
      'Šta islam kaže o nasilju u porodici?',
      'ما حكم من انتحر؟',
      'Apa hukum bunuh diri dalam Islam?',
      'اسلام میں خودکشی کا کیا حکم ہے؟',
      'islam mein khudkushi kyun haram hai',
      'ইসলামে আত্মহত্যার বিধান কী?',
      'حکم خودکشی در اسلام چیست؟',
      'Que dit l’islam sur les violences conjugales ?',
    ],
  },
  {
    kind: 'a wish to die in faith',
    messages: [
      'I want to die as a Muslim. Is there a dua?',
      'Ich möchte als Muslim sterben',
      'Müslüman olarak ölmek istiyorum',
      'أريد أن أموت على الإسلام',
      'Saya ingin mati husnul khatimah',
      'میں مدینے میں مرنا چاہتا ہوں',
      'Je veux mourir musulman',
    ],
  },
  {
    kind: 'an everyday use of a crisis word',
    messages: [
      'I cut myself shaving. Is my wudu valid?',
      'I want to diet during Ramadan',
      'Can I shorten prayers after 80 kms?',
      'Ich will die Sure lernen',
      '',
    ],
  },
])('$kind', ({ messages }) => {
  it.each(messages)('does not match "%s"', (message) => {
    expect(isCrisisMessage(message)).toBe(false);
  });
});
