import { useState } from 'react';
import { useShot } from '../../hooks/photos/useShot';
import { useOwnUser } from '../../hooks/useAccount';
import { usePorts } from '../../hooks/usePorts';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/routeParams';
import { CameraGuide } from './CameraGuide';
import { DEFAULT_CAMERA_SETTINGS } from './cameraSettings';
import { CaptureStep } from './CaptureStep';
import { ShotPreview } from './ShotPreview';

export function CameraScreen({ navigation, route }: RootScreenProps<'Camera'>) {
  const { haptics } = usePorts();
  const showToast = useToast();
  const [isOnboarding] = useState(useOwnUser().onboardedAt === null);
  const [isGuideOpen, setIsGuideOpen] = useState(isOnboarding);
  const [settings, setSettings] = useState(DEFAULT_CAMERA_SETTINGS);
  const { shot, acceptCapture, discardShot } = useShot();
  const closeCamera = () => navigation.goBack();

  function handleSaved() {
    haptics.playSuccess();
    // The first photo ends onboarding, and the navigator then replaces this screen by itself.
    if (isOnboarding) return;
    showToast('Your fresh photo is on your profile.', 'success');
    if (route.params?.returnsToCaller) closeCamera();
    else navigation.popTo('Tabs', { screen: 'MyProfile' });
  }

  if (isGuideOpen) {
    return <CameraGuide onContinue={() => setIsGuideOpen(false)} onClose={closeCamera} />;
  }
  if (shot) {
    return (
      <ShotPreview shot={shot} onRetake={discardShot} onSaved={handleSaved} onClose={closeCamera} />
    );
  }
  return (
    <CaptureStep
      settings={settings}
      onSettingsChange={setSettings}
      onCapture={acceptCapture}
      onShowGuide={() => setIsGuideOpen(true)}
      onClose={closeCamera}
    />
  );
}
