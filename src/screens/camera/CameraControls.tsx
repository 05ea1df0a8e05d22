import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { NEXT_TIMER_SECONDS, type CameraSettings } from './cameraSettings';

const SWITCH_BUTTON_SIZE = 52;

type CameraControlsProps = {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  hasFlash: boolean;
  canCapture: boolean;
  isCountingDown: boolean;
  onShutterPress: () => void;
};

export function CameraControls({
  settings,
  onSettingsChange,
  hasFlash,
  canCapture,
  isCountingDown,
  onShutterPress,
}: CameraControlsProps) {
  const { facing, flash, timerSeconds } = settings;
  const otherFacing = facing === 'front' ? 'back' : 'front';
  return (
    <>
      <ChipRow centered>
        {hasFlash && (
          <Chip
            role="button"
            icon="bolt"
            label={flash ? 'Flash on' : 'Flash off'}
            selected={flash}
            disabled={isCountingDown}
            onPress={() => onSettingsChange({ ...settings, flash: !flash })}
          />
        )}
        <Chip
          role="button"
          icon="stopwatch"
          label={timerSeconds > 0 ? `Timer ${timerSeconds} s` : 'Timer off'}
          selected={timerSeconds > 0}
          disabled={isCountingDown}
          onPress={() =>
            onSettingsChange({ ...settings, timerSeconds: NEXT_TIMER_SECONDS[timerSeconds] })
          }
        />
      </ChipRow>
      <View style={styles.shutterRow}>
        <View style={styles.spacer} />
        <Touchable
          label={isCountingDown ? 'Stop the timer' : 'Take photo'}
          disabled={!canCapture && !isCountingDown}
          onPress={onShutterPress}
          style={styles.shutter}
        >
          <IconDisc icon={isCountingDown ? 'stop' : 'camera'} size={62} variant="primary" />
        </Touchable>
        <IconButton
          icon="camera-rotate"
          size={SWITCH_BUTTON_SIZE}
          label={`Switch to the ${otherFacing} camera`}
          disabled={isCountingDown}
          onPress={() => onSettingsChange({ ...settings, facing: otherFacing })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  spacer: { width: SWITCH_BUTTON_SIZE },
  shutter: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.selected,
    borderRadius: radii.pill,
  },
});
