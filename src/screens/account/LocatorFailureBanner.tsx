import { Banner } from '../../components/Banner';
import type { LocatorFailure } from '../../hooks/account/useDeviceLocator';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const FAILURE_TEXTS: Record<LocatorFailure, string> = {
  denied: 'Daylit can’t use your location.',
  blocked: 'Location is turned off.',
  unavailable: 'Your phone couldn’t find you.',
};

type LocatorFailureBannerProps = {
  failure: LocatorFailure | null;
  canChooseCity: boolean;
  onOpenSettings: () => void;
};

export function LocatorFailureBanner({
  failure,
  canChooseCity,
  onOpenSettings,
}: LocatorFailureBannerProps) {
  const advice = canChooseCity ? 'You can choose your city instead.' : 'Your city stays as it is.';
  const text = failure && `${FAILURE_TEXTS[failure]} ${advice}`;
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
