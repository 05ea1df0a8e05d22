import { noop } from 'es-toolkit';

/** The read side of `firebase/firestore`. A query returns its whole collection. */
export const documentsByPath = new Map<string, object>();

interface Reference {
  path?: string;
}

function createReference(parent: Reference, ...segments: string[]) {
  return { path: [parent.path, ...segments].filter(Boolean).join('/') };
}

function createSnapshot(path: string) {
  const childPaths = [...documentsByPath.keys()].filter(
    (key) => key.slice(0, key.lastIndexOf('/')) === path,
  );
  return {
    id: path.split('/').at(-1),
    metadata: { fromCache: false, hasPendingWrites: false },
    exists: () => documentsByPath.has(path),
    data: () => documentsByPath.get(path),
    docs: childPaths.map(createSnapshot),
  };
}

async function readSnapshot({ path }: Reference) {
  return createSnapshot(path);
}

export function onSnapshot(reference: Reference, _options: object, onNext: () => void) {
  void readSnapshot(reference).then(onNext);
  return noop;
}

export const getFirestore = () => ({});
export const query = (reference: Reference) => reference;

export {
  createReference as collection,
  createReference as doc,
  readSnapshot as getDoc,
  readSnapshot as getDocs,
  noop as limit,
  noop as orderBy,
  noop as startAfter,
  noop as where,
};
