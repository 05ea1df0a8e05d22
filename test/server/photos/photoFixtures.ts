import { createTinyImage, type MemberOptions } from '../../../dev/seed/createMember';
import { createTestServer } from '../../support/createTestServer';

export async function createImageBase64() {
  return (await createTinyImage()).toString('base64');
}

/** A server with one member, and shortcuts that act as that member. */
export async function createPhotoFixture(options: MemberOptions = {}) {
  const server = createTestServer();
  const member = await server.createMember(options);
  const photoId = member.photoIds[0];

  async function createSaveInput(overrides = {}) {
    const { ticketId } = await server.call(member, 'issueCaptureTicket');
    return { ticketId, imageBase64: await createImageBase64(), ...overrides };
  }

  return {
    server,
    member,
    photoId,
    createSaveInput,
    savePhoto: async (overrides = {}) =>
      server.call(member, 'saveFreshPhoto', await createSaveInput(overrides)),
    readPhoto: (id = photoId) => server.readDocument(`freshPhotos/${id}`),
    readBalance: () => server.readDocument(`balances/${member.id}`),
    countDocuments: async (name: string) => (await server.firestore.collection(name).get()).size,
    async listCardPhotoIds() {
      const { card } = await server.call(member, 'getProfile', { userId: member.id });
      return card.photos.map((photo) => photo.id);
    },
  };
}
