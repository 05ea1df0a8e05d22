import { useVisitReporting } from '../../hooks/account/useVisitReporting';

export function AccountEffects() {
  useVisitReporting();
  return null;
}
