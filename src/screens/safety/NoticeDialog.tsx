import type { Announcement } from '@daylit/domain/model/safety';
import { noop } from 'es-toolkit';
import { AlertDialog } from '../../components/AlertDialog';
import { AppText, type Tone } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { usePendingNotice } from '../../hooks/safety/useNotices';
import { usePorts } from '../../hooks/usePorts';
import { formatDayAndMonth } from '../../utils/formatDate';
import { ReasonPanel } from './ReasonPanel';

interface NoticeText {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function describeNotice(notice: Announcement): NoticeText {
  switch (notice.kind) {
    case 'warning':
      return {
        icon: 'triangle-exclamation',
        tone: 'gold',
        title: 'You’ve received a warning',
        message: 'You broke our community standards. Next time, you may be suspended or banned.',
      };
    case 'photoRemoval':
      return {
        icon: 'image',
        tone: 'gold',
        title: 'We removed one of your photos',
        message: 'A moderator found that it didn’t meet our community standards.',
      };
    case 'reversal':
      return {
        icon: 'rotate-left',
        tone: 'success',
        title: 'We’ve reversed our decision',
        message: 'We looked again, and it no longer counts against you. Sorry for the trouble.',
      };
    case 'reportReview': {
      const outcome = notice.isUpheld
        ? 'and took action. Thank you for helping to keep Daylit safe.'
        : 'and didn’t find enough to act on this time. It doesn’t change your block.';
      return {
        icon: 'shield-heart',
        tone: 'success',
        title: 'Your report was reviewed',
        message: `A moderator looked at your report from ${formatDayAndMonth(notice.reportedAt)} ${outcome}`,
      };
    }
  }
}

export function NoticeDialog() {
  const { pendingNotice, acknowledgeNotice } = usePendingNotice();
  const { supportEmail } = usePorts().appInfo;
  if (!pendingNotice) return null;
  const isWarning = pendingNotice.kind === 'warning';

  return (
    <AlertDialog
      key={pendingNotice.id}
      visible
      // Only its button acknowledges a warning.
      onClose={isWarning ? noop : acknowledgeNotice}
      actions={[{ label: isWarning ? 'I understand' : 'OK', onPress: acknowledgeNotice }]}
      {...describeNotice(pendingNotice)}
    >
      {isWarning && <ReasonPanel reason={pendingNotice.reason} />}
      {(isWarning || pendingNotice.kind === 'photoRemoval') && (
        <AppText variant="small" tone="muted" align="center" selectable>
          Think we got it wrong? Write to {supportEmail}
        </AppText>
      )}
    </AlertDialog>
  );
}
