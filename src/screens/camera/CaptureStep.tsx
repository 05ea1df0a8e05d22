import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCameraPermission } from '../../hooks/photos/useCameraPermission';
import { LiveCamera, type LiveCameraProps } from './LiveCamera';

type CaptureStepProps = LiveCameraProps & { onShowGuide: () => void; onClose: () => void };

export function CaptureStep({ onShowGuide, onClose, ...cameraProps }: CaptureStepProps) {
  const { permission, requestPermission, openSettings } = useCameraPermission();
  const guideButton = <IconButton icon="lightbulb" label="Photo tips" onPress={onShowGuide} />;
  return (
    <Screen
      scroll={permission !== 'granted'}
      header={<ScreenHeader title="Fresh photo" right={guideButton} onClose={onClose} />}
    >
      {permission === null && <LoadingState />}
      {permission === 'granted' && <LiveCamera {...cameraProps} />}
      {permission === 'denied' && (
        <EmptyState
          icon="camera"
          title="Daylit needs your camera"
          text="Fresh photos are taken here and nowhere else. That is how everyone can trust their dates."
          actions={[{ label: 'Allow the camera', onPress: requestPermission }]}
        />
      )}
      {permission === 'blocked' && (
        <EmptyState
          icon="camera"
          title="The camera is switched off"
          text="Fresh photos can only be taken here. Allow Daylit to use the camera in your phone’s settings."
          actions={[
            { label: 'Open settings', onPress: openSettings },
            { label: 'Check again', onPress: requestPermission },
          ]}
        />
      )}
    </Screen>
  );
}
