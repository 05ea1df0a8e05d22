import { Banner } from '../../components/Banner';
import type { LocatorFailure } from '../../hooks/account/useDeviceLocator';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const FAILURE_TEXTS: Record<LocatorFailure, string> = {
  denied: 'Daylit can’t use your location. That’s fine: choose your city instead.',
  blocked: 'Location is off. Turn it on, or choose your city.',
  unavailable: 'Your phone couldn’t find you. Try again, or choose your city.',
};

type LocatorFailureBannerProps = { failure: LocatorFailure | null; onOpenSettings: () => void };

export function LocatorFailureBanner({ failure, onOpenSettings }: LocatorFailureBannerProps) {
  const text = failure && FAILURE_TEXTS[failure];
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Banner
      tone="accent"
      text={text}
      action={
        failure === 'blocked' ? { label: 'Open settings', onPress: onOpenSettings } : undefined
      }
    />
  );
}
