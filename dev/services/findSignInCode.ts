export function findSignInCode(messageBody: string): string | undefined {
  return /\b\d{3} ?\d{3}\b/.exec(messageBody)?.[0].replace(' ', '');
}
