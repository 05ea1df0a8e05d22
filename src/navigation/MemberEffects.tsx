import { useVisitReporting } from '../hooks/account/useVisitReporting';
import { useConversationSync } from '../hooks/chat/useConversationSync';
import { useSwipeRefusals } from '../hooks/discover/useSwipeRefusals';
import { usePushMessages } from '../hooks/notifications/usePushMessages';
import { usePushTokenRegistration } from '../hooks/notifications/usePushTokenRegistration';
import { useMatchImageCleanup } from '../hooks/photos/useMatchImageCleanup';
import { useDeferredReports } from '../hooks/safety/useDeferredReports';
import { MatchModal } from '../screens/discover/MatchModal';
import { LevelCelebration } from '../screens/earnedBadges/LevelCelebration';
import { PurchaseEffects } from '../screens/paywall/PurchaseEffects';
import { NoticeDialog } from '../screens/safety/NoticeDialog';
import { ReportConfirmation } from '../screens/safety/ReportConfirmation';

/** Subscriptions and overlays that run on every screen of an active member. */
export function MemberEffects() {
  useVisitReporting();
  usePushTokenRegistration();
  usePushMessages();
  useConversationSync();
  useMatchImageCleanup();
  useDeferredReports();
  useSwipeRefusals();

  return (
    <>
      <MatchModal />
      <LevelCelebration />
      <PurchaseEffects />
      <ReportConfirmation />
      <NoticeDialog />
    </>
  );
}
