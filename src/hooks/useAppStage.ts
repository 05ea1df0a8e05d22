import { useAppSelector } from '../store/hooks';
import { useAccountSession } from './useAccountSession';

export type AppStage = 'signedOut' | 'loading' | 'onboarding' | 'restricted' | 'deleted' | 'member';

/** Selects which group of screens the navigator offers. */
export function useAppStage(): AppStage {
  const { userId } = useAccountSession();
  return useAppSelector(({ account: { user } }): AppStage => {
    if (userId === null) return 'signedOut';
    if (user === undefined) return 'loading';
    if (user === null) return 'onboarding';
    if (user.status === 'deleted') return 'deleted';
    if (user.status !== 'active') return 'restricted';
    return user.onboardedAt === null ? 'onboarding' : 'member';
  });
}
