export function getTokenUserId({ customToken }: { customToken: string }): string {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}
