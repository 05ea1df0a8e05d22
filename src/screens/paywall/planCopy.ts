import type { Offer } from '@daylit/domain/billing/offers';
import type { Plan } from '@daylit/domain/billing/products';
import { formatCount } from '../../utils/formatCount';

const MONTHS_PER_YEAR = 12;

export function formatPlanLength({ monthCount }: Plan): string {
  return formatCount(monthCount, 'month');
}

export function formatPlanPeriod(plan: Plan): string {
  return plan.monthCount === MONTHS_PER_YEAR ? 'year' : 'month';
}

export function formatPlanPrice(offer: Offer<Plan>): string {
  return `${offer.displayPrice} a ${formatPlanPeriod(offer)}`;
}
