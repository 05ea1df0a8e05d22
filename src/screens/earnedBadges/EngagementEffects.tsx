import { usePushMessages } from '../../hooks/notifications/usePushMessages';
import { usePushTokenRegistration } from '../../hooks/notifications/usePushTokenRegistration';
import { LevelCelebration } from './LevelCelebration';

export function EngagementEffects() {
  usePushTokenRegistration();
  usePushMessages();
  return <LevelCelebration />;
}
