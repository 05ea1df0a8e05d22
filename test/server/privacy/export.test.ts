import { EXPORT_PAGE_SIZE } from '@daylit/functions/privacy/exportHistory';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createMemberWithHistory } from './memberWithHistory';

let server, member, passer, reporter;

beforeAll(async () => {
  ({ server, member, passer, reporter } = await createMemberWithHistory());
});

const exportSection = (section, cursor = null) =>
  server.call(member, 'exportHistory', { section, cursor });

test('the export holds the profile, the sign-in, the purchases and every image', async () => {
  const { records, images } = await server.call(member, 'exportAccount');
  expect(records).toMatchObject({
    profile: { name: 'Zenobia' },
    signIn: { contacts: [member.email] },
    purchases: [{}, {}],
  });
  expect(images.map((image) => image.id)).toEqual([...member.photoIds, ...member.uploadIds]);
});

test('the export names nobody who reported or swiped on the member', async () => {
  const content = JSON.stringify([
    await server.call(member, 'exportAccount'),
    await exportSection('swipes'),
    await exportSection('matches'),
  ]);
  expect(content).not.toContain(reporter.id);
  expect(content).not.toContain(passer.id);
});

test("the export holds the member's own messages only", async () => {
  const { records } = await exportSection('messages');
  expect(records.filter(({ kind }) => kind === 'text').map(({ text }) => text)).toEqual([
    'Own message',
  ]);
});

test('a long history is exported in pages', async () => {
  const batch = server.firestore.batch();
  for (const index of range(EXPORT_PAGE_SIZE)) {
    batch.set(server.collections.swipes.doc(`${member.id}_other${index}`), {
      fromId: member.id,
      toId: `other${index}`,
    });
  }
  await batch.commit();

  const firstPage = await exportSection('swipes');
  const secondPage = await exportSection('swipes', firstPage.nextCursor);

  expect(firstPage.records).toHaveLength(EXPORT_PAGE_SIZE);
  expect(secondPage).toMatchObject({ records: [{}, {}], nextCursor: null });
});

test.each(['suspended', 'banned'])('a %s member can export their data', async (status) => {
  const { id } = await server.createMember();
  await server.collections.users.doc(id).update({ status });

  expect((await server.call(id, 'exportAccount')).images).toHaveLength(1);
  expect((await server.call(id, 'exportHistory', { section: 'swipes' })).records).toEqual([]);
});
