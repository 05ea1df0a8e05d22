import type { Billing } from '../../src/services/billingPort';
import type { StackPorts } from '../stackPorts';

export function createFakeBilling(_ports: StackPorts): Billing | null {
  return null;
}
