import { doc, type Firestore, updateDoc } from 'firebase/firestore/lite';

import type { UiLanguage } from '@contracts/languages';

export function saveUiLanguage(
  firestore: Firestore,
  uid: string,
  uiLanguage: UiLanguage,
): Promise<void> {
  return updateDoc(doc(firestore, 'users', uid), { uiLanguage });
}
