import type { BillingVerifier } from '@daylit/functions/ports';

export function createFakeVerifier(): BillingVerifier | null {
  return null;
}
