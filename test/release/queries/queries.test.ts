import ts from 'typescript';
import { expect, test } from 'vitest';
import { findQueries } from './findQueries';
import { listCompositeIndexes, listIndexProblems } from './requiredIndexes';
import { listTtlPolicies } from './ttlPolicies';

function createSampleProgram(source: string) {
  const text = `import { orderBy, query, where } from 'firebase/firestore';
    const users = firestore.collection('users');\n${source}`;
  const host = {
    ...ts.createCompilerHost({}),
    getSourceFile: (fileName: string) =>
      ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest),
  };
  return ts.createProgram(['sample.ts'], { noLib: true, types: [] }, host);
}

function parseQueries(source: string) {
  return findQueries(createSampleProgram(source));
}

function describeIndexes(source: string) {
  return listCompositeIndexes(parseQueries(source)).map(({ collectionGroup, fields }) => {
    const suffixes = { ASCENDING: '', DESCENDING: ' desc', CONTAINS: ' contains' };
    const names = fields.map(
      (field) => field.fieldPath + suffixes[field.order ?? field.arrayConfig],
    );
    return `${collectionGroup}: ${names.join(', ')}`;
  });
}

function listProblems(source: string, config = {}) {
  return listIndexProblems({ indexes: [], fieldOverrides: [], ...config }, parseQueries(source));
}

test.each([
  [`users.where('a', '==', 1).where('b', 'in', [])`, []],
  [`users.where('a', '>', 1).orderBy('a', 'desc')`, []],
  [`users.where('a', '==', 1).orderBy(FieldPath.documentId())`, []],
  [`users.where('a', '<', 1).where('b', '==', 1)`, ['users: b, a']],
  [
    `users.where('a', '==', 1).where('b', '<', 1).limit(1).orderBy('b', 'desc')`,
    ['users: a, b desc'],
  ],
  [
    `const all = { members: users }; const { members } = all; members.orderBy('a').orderBy('b')`,
    ['users: a, b'],
  ],
  [
    `function getActive() { return users.where('a', '==', 1); } getActive().orderBy('b')`,
    ['users: a, b'],
  ],
  [
    `(field: 'a' | 'b') => users.where(field, '==', 1).orderBy('c')`,
    ['users: a, c', 'users: b, c'],
  ],
  [
    `query(collection(db, 'matches', id, 'notes'), where('a', 'array-contains', 1), orderBy('b'))`,
    ['notes: a contains, b'],
  ],
  [
    `query(users, ...(x ? [where('a', '==', 1)] : []), orderBy('b'), orderBy('c'))`,
    ['users: a, b, c', 'users: b, c'],
  ],
])('%s needs %j', (source, expected) => {
  expect(describeIndexes(source)).toEqual(expected);
});

test.each([
  `(base) => base.where('a', '==', 1)`,
  `(field: string) => users.where(field, '==', 1)`,
  `let base = users; base = base.orderBy('a')`,
  `users.where(Filter.or(first, second))`,
  `const parts = []; parts.push(where('a', '==', 1)); query(users, ...parts)`,
])('throws with the location of %s', (source) => {
  expect(() => parseQueries(source)).toThrow('sample.ts:3: cannot resolve');
});

test('ignores an unrelated function named orderBy', () => {
  expect(parseQueries(`(orderBy) => orderBy(cities, ['name']).slice(1)`)).toEqual([]);
});

const sortedQuery = `users.where('a', '==', 1).orderBy('b')`;
const indexes = listCompositeIndexes(parseQueries(sortedQuery));

test('accepts a query whose index is declared', () => {
  expect(listProblems(sortedQuery, { indexes })).toEqual([]);
});

test('reports a missing index', () => {
  expect(listProblems(sortedQuery)).toEqual([expect.stringContaining('missing index')]);
});

test('reports an unused index', () => {
  expect(listProblems('', { indexes })).toEqual([expect.stringContaining('unused index')]);
});

test.each(['a.b', 'a', '*'])(
  'reports a filter on a.b when %s is exempt from indexing',
  (fieldPath) => {
    const fieldOverrides = [{ collectionGroup: 'users', fieldPath, indexes: [] }];
    expect(listProblems(`users.where('a.b', '==', 1)`, { fieldOverrides })).toHaveLength(1);
  },
);

test('reports a collection group query without a field override', () => {
  expect(listProblems(`db.collectionGroup('notes').where('a', '==', 1)`)).toEqual([
    expect.stringContaining('COLLECTION_GROUP'),
  ]);
});

test('only a model with deleteAt gets a TTL policy', () => {
  const program = createSampleProgram(`
    getCollection<{ deleteAt: unknown }>(firestore, 'tickets');
    getCollection<{ expiresAt: number }>(firestore, 'photos');
  `);
  expect(listTtlPolicies(program)).toEqual([
    { collectionGroup: 'tickets', fieldPath: 'deleteAt', ttl: true, indexes: [] },
  ]);
});
