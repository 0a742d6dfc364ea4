import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Returns every document below `root`, keyed by path. */
export async function readAllDocuments(
  root: Firestore | DocumentReference,
): Promise<Record<string, object>> {
  const collections = await root.listCollections();
  const refs = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const subtrees = await Promise.all(
    refs.map(async (ref) => {
      const [snapshot, descendants] = await Promise.all([ref.get(), readAllDocuments(ref)]);
      return snapshot.exists ? { [ref.path]: snapshot.data(), ...descendants } : descendants;
    }),
  );
  return Object.assign({}, ...subtrees);
}

/** Returns the paths of the documents whose path, text or bytes contain `text`. */
export async function findDocumentsContaining(root: Firestore | DocumentReference, text: string) {
  const decodeBuffer = (_key, value) =>
    value?.type === 'Buffer' ? Buffer.from(value.data).toString() : value;
  return Object.entries(await readAllDocuments(root))
    .filter((entry) => JSON.stringify(entry, decodeBuffer).includes(text))
    .map(([path]) => path);
}
