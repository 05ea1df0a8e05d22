import { asyncNoop, compact, noop } from 'es-toolkit';

/** A fake of `firebase/firestore` that applies filters, but no order, limit or write. */
let documentsByPath: Map<string, object> | null = null;

export function setFakeDocuments(documents: Record<string, object> | null) {
  documentsByPath = documents && new Map(Object.entries(documents));
}

type Filter = (data: object) => boolean;

interface Reference {
  path?: string;
  filters?: Filter[];
}

const OPERATORS = {
  '==': (actual, operand) => actual === operand,
  in: (actual, operand) => operand.includes(actual),
  'array-contains': (actual, operand) => actual.includes(operand),
};

function createReference(parent: Reference, ...segments: string[]) {
  return { path: [parent.path, ...segments].filter(Boolean).join('/') };
}

function createSnapshot({ path, filters = [] }: Reference) {
  const childPaths = [...documentsByPath.keys()]
    .filter((key) => key.slice(0, key.lastIndexOf('/')) === path)
    .filter((key) => filters.every((filter) => filter(documentsByPath.get(key))));
  return {
    id: path.split('/').at(-1),
    metadata: { fromCache: false, hasPendingWrites: false },
    exists: () => documentsByPath.has(path),
    data: () => documentsByPath.get(path),
    docs: childPaths.map((childPath) => createSnapshot({ path: childPath })),
  };
}

async function readSnapshot(reference: Reference) {
  return createSnapshot(reference);
}

export function onSnapshot(reference: Reference, _options: object, onNext: () => void) {
  if (documentsByPath) void readSnapshot(reference).then(onNext);
  return noop;
}

export const initializeFirestore = () => ({});
export const query = (reference: Reference, ...constraints: (Filter | undefined)[]) => ({
  ...reference,
  filters: compact(constraints),
});
export const where = (field: string, operator: string, operand: unknown) => (data: object) =>
  OPERATORS[operator](data[field], operand);

export {
  createReference as collection,
  createReference as doc,
  asyncNoop as setDoc,
  noop as limit,
  noop as orderBy,
};
