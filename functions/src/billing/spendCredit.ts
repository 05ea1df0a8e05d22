import type { Balance, PowerUp } from '@daylit/domain/model/billing';
import { Refusal } from '@daylit/domain/refusal';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { requireData } from '../core/documents';
import { updateIfUnchanged } from '../core/optimisticCommit';

export function spendCredit(
  batch: WriteBatch,
  balance: DocumentSnapshot<Balance>,
  powerUp: PowerUp,
): void {
  const creditCount = requireData(balance)[powerUp];
  if (creditCount < 1) throw new Refusal('noCredit', { powerUp });
  updateIfUnchanged(batch, balance, { [powerUp]: creditCount - 1 });
}
