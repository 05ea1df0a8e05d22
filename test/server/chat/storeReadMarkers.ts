/** Stores the read marker that each member's app writes on opening their chat. */
export async function storeReadMarkers(server, first, second) {
  for (const [userId, peerId] of [
    [first.id, second.id],
    [second.id, first.id],
  ]) {
    await server.firestore
      .doc(`readMarkers/${userId}_${peerId}`)
      .set({ userId, peerId, readAt: 0 });
  }
}
