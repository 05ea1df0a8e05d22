import { processDueDocuments } from '@daylit/functions/core/job';
import { beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../support/createTestServer';

let context, items;

beforeEach(async () => {
  const server = createTestServer();
  context = { ...server.context, now: 0, hasTimeLeft: () => true };
  items = server.firestore.collection('items');
  await Promise.all(['a', 'b', 'c'].map((id) => items.doc(id).set({})));
});

const readRemainingIds = async () => (await items.get()).docs.map(({ id }) => id);

test('a failing document fails the run after the others are processed', async () => {
  async function deleteItem({ id, ref }) {
    if (id === 'a') throw new Error('Injected failure');
    await ref.delete();
  }

  await expect(processDueDocuments(context, [items], deleteItem, 1)).rejects.toThrow(
    AggregateError,
  );
  expect(await readRemainingIds()).toEqual(['a']);
});

test('documents stay due once the time budget is spent', async () => {
  async function deleteItem({ ref }) {
    await ref.delete();
    context.hasTimeLeft = () => false;
  }

  await processDueDocuments(context, [items], deleteItem, 1);

  expect(await readRemainingIds()).toEqual(['b', 'c']);
});
