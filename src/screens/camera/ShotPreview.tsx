import { PHOTO_LIMITS } from '@daylit/domain/limits/photos';
import { formatPhotoDate } from '@daylit/domain/photos/photoText';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PhotoPill } from '../../components/PhotoPill';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useOwnPhotos } from '../../hooks/photos/useOwnImages';
import { useSaveShot } from '../../hooks/photos/useSaveShot';
import type { Shot } from '../../hooks/photos/useShot';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { PhotoFrame } from './PhotoFrame';
import { ReplacementPicker } from './ReplacementPicker';

const DISCARD_QUESTION = {
  title: 'Discard this photo?',
  message: 'It hasn’t been saved yet.',
  cancelLabel: 'Keep it',
};
const LEAVE_WHILE_SAVING_QUESTION = {
  title: 'Your photo is still saving',
  message: 'If you leave now and the save fails, the photo is lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Wait',
};

type ShotPreviewProps = {
  shot: Shot;
  onRetake: () => void;
  onSaved: () => void;
  onClose: () => void;
};

export function ShotPreview({ shot, onRetake, onSaved, onClose }: ShotPreviewProps) {
  const { livePhotos, now } = useOwnPhotos();
  const { status, errorText, saveShot } = useSaveShot(shot);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The saved photo can arrive in a snapshot before the reply, and must not count against itself.
  const [photosAtSave, setPhotosAtSave] = useState(livePhotos);
  const otherPhotos = status === 'idle' ? livePhotos : photosAtSave;
  const mustReplace = otherPhotos.length >= PHOTO_LIMITS.maxFreshPhotos;
  const isBusy = status === 'saving' || status === 'saved';

  useDiscardGuard(
    status !== 'saved' && status !== 'rejected',
    isBusy ? LEAVE_WHILE_SAVING_QUESTION : DISCARD_QUESTION,
  );
  // An effect, so that the discard guard is off before the screen closes.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (status === 'saved') handleSaved();
  }, [status]);

  function handleSavePress() {
    setPhotosAtSave(otherPhotos);
    saveShot(mustReplace ? selectedId : null);
  }

  const footer = (
    <>
      {errorText && <Banner tone="error" text={errorText} />}
      {status === 'rejected' ? (
        <Button label="Take a new one" icon="camera" onPress={onRetake} />
      ) : (
        <Button
          label={mustReplace ? 'Replace and save' : 'Save photo'}
          busy={isBusy}
          disabled={mustReplace && selectedId === null}
          onPress={handleSavePress}
        />
      )}
    </>
  );
  return (
    <Screen
      scroll
      header={<ScreenHeader title="Happy with it?" onClose={onClose} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <PhotoFrame>
        <Image
          source={shot.image.previewUri}
          cachePolicy="none"
          contentFit="contain"
          accessible
          accessibilityLabel="Your new photo"
          style={StyleSheet.absoluteFill}
        />
        {!isBusy && (
          <PhotoPill
            icon="rotate-left"
            label="Retake"
            accessibilityLabel="Retake"
            onPress={onRetake}
            style={styles.retake}
          />
        )}
      </PhotoFrame>
      {mustReplace ? (
        <ReplacementPicker
          photos={otherPhotos}
          now={now}
          selectedId={selectedId}
          onSelect={setSelectedId}
          disabled={status !== 'idle'}
        />
      ) : (
        <AppText variant="small" tone="secondary" align="center">
          Once saved, it stays on your profile until{' '}
          {formatPhotoDate(now + PHOTO_LIMITS.lifetimeMs)}.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  retake: { position: 'absolute', right: spacing.md, bottom: spacing.xs },
});
