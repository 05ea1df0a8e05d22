import { useProfileRefusalToast } from '../hooks/useProfileRefusalToast';
import { AccountEffects } from '../screens/account/AccountEffects';
import { DiscoverEffects } from '../screens/discover/DiscoverEffects';
import { EngagementEffects } from '../screens/earnedBadges/EngagementEffects';
import { ConversationEffects } from '../screens/matches/ConversationEffects';
import { PhotoEffects } from '../screens/myProfile/PhotoEffects';
import { PurchaseEffects } from '../screens/paywall/PurchaseEffects';
import { SafetyEffects } from '../screens/safety/SafetyEffects';

/** Subscriptions and overlays that run on every screen of an active member. */
export function MemberEffects() {
  useProfileRefusalToast();
  return (
    <>
      <AccountEffects />
      <DiscoverEffects />
      <EngagementEffects />
      <ConversationEffects />
      <PhotoEffects />
      <PurchaseEffects />
      <SafetyEffects />
    </>
  );
}
