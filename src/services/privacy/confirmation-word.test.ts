import { isConfirmationWord } from './confirmation-word';

it.each([
  ['Delete ', 'DELETE'],
  ['lo\u0308schen', 'LÖSCHEN'],
  ['sil', 'SİL'],
  ['SIL', 'SİL'],
  ['izbrisi', 'IZBRIŠI'],
  ['\u200F«حَذف»', 'حذف'],
  ['মুছুন', 'মুছুন'],
])('accepts "%s" for %s', (typedText, expectedWord) => {
  expect(isConfirmationWord(typedText, expectedWord)).toBe(true);
});

it.each([
  ['', 'DELETE'],
  ['do not delete', 'DELETE'],
  ['DELETE', 'LÖSCHEN'],
])('rejects "%s" for %s', (typedText, expectedWord) => {
  expect(isConfirmationWord(typedText, expectedWord)).toBe(false);
});
