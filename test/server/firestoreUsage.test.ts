import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { startUsageCount } from '../../bench/support/firestoreUsage';
import { createTestServer } from '../support/createTestServer';

const { firestore } = createTestServer();
const items = firestore.collection('items');

function writeItems(count: number) {
  const batch = firestore.batch();
  for (const index of range(count)) batch.set(items.doc(String(index)), { index });
  return batch.commit();
}

beforeAll(() => writeItems(1001));

describe('the benchmark’s Firestore usage count', () => {
  test.each([
    ['a missing document', () => items.doc('missing').get(), 1],
    ['two documents by id', () => firestore.getAll(items.doc('1'), items.doc('2')), 2],
    ['a query with three results', () => items.where('index', '<', 3).get(), 3],
    ['a query with no result', () => items.where('index', '<', 0).get(), 1],
    [
      'a query in a transaction',
      () => firestore.runTransaction((transaction) => transaction.get(items.limit(4))),
      4,
    ],
    ['a count of no documents', () => items.where('index', '<', 0).count().get(), 1],
    ['a count of 1,001 documents', () => items.count().get(), 2],
  ])('bills the reads of %s', async (_description, runRead, expectedReads) => {
    const getUsage = startUsageCount();
    await runRead();
    expect(getUsage()).toEqual({ reads: expectedReads, writes: 0 });
  });

  test('bills each write in a batch', async () => {
    const getUsage = startUsageCount();
    await writeItems(3);
    expect(getUsage()).toEqual({ reads: 0, writes: 3 });
  });
});
