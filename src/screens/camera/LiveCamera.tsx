import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { colors, radii, spacing } from '../../config/theme';
import { useIsCameraVisible } from '../../hooks/photos/useIsCameraVisible';
import { useShutterTimer } from '../../hooks/photos/useShutterTimer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePorts } from '../../hooks/usePorts';
import { useToast } from '../../hooks/useToast';
import type { CameraFacing, LocalImage, ViewfinderHandle } from '../../services/ports';
import { CameraControls } from './CameraControls';
import type { CameraSettings } from './cameraSettings';
import { PhotoFrame } from './PhotoFrame';

export type LiveCameraProps = {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onCapture: (image: LocalImage) => void;
};

export function LiveCamera({ settings, onSettingsChange, onCapture }: LiveCameraProps) {
  const { camera, haptics, crashReporter } = usePorts();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isVisible = useIsCameraVisible();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [device, setDevice] = useState<{ facing: CameraFacing; hasFlash: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const timer = useShutterTimer(() => void capturePhoto());
  const isCountingDown = timer.remainingSeconds > 0;
  const canCapture = device?.facing === settings.facing && isOnline && isVisible && !isCapturing;
  useAnnouncement(isCountingDown ? String(timer.remainingSeconds) : null);

  async function capturePhoto() {
    if (!canCapture || !viewfinderRef.current) return;
    haptics.playLight();
    setIsCapturing(true);
    try {
      onCapture(await viewfinderRef.current.capturePhoto({ flash: settings.flash }));
    } catch (error) {
      crashReporter.reportError(error);
      showToast('The camera couldn’t take that photo. Try again.', 'error');
      setIsCapturing(false);
    }
  }

  function handleShutterPress() {
    if (isCountingDown) timer.cancelCountdown();
    else if (settings.timerSeconds > 0) timer.startCountdown(settings.timerSeconds);
    else void capturePhoto();
  }

  function handleError(error: Error) {
    crashReporter.reportError(error);
    setDevice(null);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <ErrorState
        title="The camera didn’t start"
        message="Another app may be using it. Close that app and try again."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return (
    <View style={styles.container}>
      <PhotoFrame>
        <camera.Viewfinder
          ref={viewfinderRef}
          facing={settings.facing}
          isActive={isVisible}
          onReady={({ hasFlash }) => setDevice({ facing: settings.facing, hasFlash })}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
        {isCountingDown && (
          <View style={styles.countdown}>
            <AppText allowFontScaling={false} style={styles.seconds}>
              {timer.remainingSeconds}
            </AppText>
          </View>
        )}
      </PhotoFrame>
      {!isOnline && (
        <Banner
          tone="error"
          icon="wifi"
          text="You’re offline. Daylit needs a connection to date your photo."
        />
      )}
      <CameraControls
        settings={settings}
        onSettingsChange={onSettingsChange}
        hasFlash={device?.hasFlash ?? false}
        canCapture={canCapture}
        isCountingDown={isCountingDown}
        onShutterPress={handleShutterPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
  countdown: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.photoPill,
  },
  seconds: { fontSize: 52, lineHeight: 62, fontWeight: '900' },
});
