import type { Offer } from '@daylit/domain/billing/offers';
import type { Plan } from '@daylit/domain/billing/products';
import { RadioRow } from '../../components/RadioRow';
import { formatPlanLength, formatPlanPrice } from './planCopy';
import { SavingTag } from './SavingTag';

type PlanRowProps = { offer: Offer<Plan>; selected: boolean; onPress: () => void };

export function PlanRow({ offer, ...radioProps }: PlanRowProps) {
  return (
    <RadioRow
      title={formatPlanLength(offer)}
      subtitle={formatPlanPrice(offer)}
      right={<SavingTag percent={offer.savingPercent} />}
      {...radioProps}
    />
  );
}
