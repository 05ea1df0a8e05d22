import type { ReportReason } from '@daylit/domain/model/safety';
import { REASON_TEXTS } from '@daylit/domain/safety/reportReasons';
import { Banner } from '../../components/Banner';
import { REASON_ICONS } from './reasonIcons';

type ReasonPanelProps = { reason: ReportReason };

export function ReasonPanel({ reason }: ReasonPanelProps) {
  const { label, standard } = REASON_TEXTS[reason];
  return <Banner icon={REASON_ICONS[reason]} title={`Reason: ${label}`} text={standard} />;
}
