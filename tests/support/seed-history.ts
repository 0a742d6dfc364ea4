import type { Project } from '@contracts/projects';
import { addUpdateTime } from '@functions/firestore/update-time';

import type { TestChat } from './history-builders';
import type { TestUser } from './test-user';

/** Writes in one batch, so all documents share one `updatedAt`. */
export async function seedHistory({ refs }: TestUser, chats: TestChat[], projects: Project[] = []) {
  const batch = refs.user.firestore.batch();
  const documentsByCollection = {
    projects,
    conversations: chats.map(({ conversation }) => conversation),
    messages: chats.flatMap(({ messages }) => messages),
  };
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    for (const document of documents)
      batch.set(refs[collectionName].doc(document.id), addUpdateTime(document));
  }
  await batch.commit();
}
