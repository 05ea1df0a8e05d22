import type { RefusalDetails } from './contract/operation';
import type { RefusalCode } from './contract/refusalMessages';

/** The serializable form of a refusal, as sent to clients and kept in the store. */
export interface RefusalData extends RefusalDetails {
  code: RefusalCode;
}

/** An expected rejection of an operation. Any other error is a fault. */
export class Refusal extends Error {
  readonly data: RefusalData;

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(`Operation refused with code ${code} and details ${JSON.stringify(details)}`);
    this.name = 'Refusal';
    this.data = { ...details, code };
  }
}
