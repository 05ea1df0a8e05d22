import type { ReportReason } from '@daylit/domain/model/safety';
import type { IconName } from '../../components/Icon';

export const REASON_ICONS: Record<ReportReason, IconName> = {
  underage: 'child',
  threats: 'triangle-exclamation',
  harassment: 'comment-slash',
  sexualContent: 'eye-slash',
  scam: 'sack-dollar',
  fakePhotos: 'masks-theater',
  other: 'flag',
};
