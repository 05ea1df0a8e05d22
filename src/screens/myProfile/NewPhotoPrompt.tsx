import { EmptyState } from '../../components/EmptyState';
import { useOwnPhotos } from '../../hooks/photos/useOwnImages';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { ButtonProps } from '../../components/Button';

/** Replaces the deck while the member has no live photo. */
export function NewPhotoPrompt() {
  const navigation = useRootNavigation();
  const { recoverablePhotos } = useOwnPhotos();
  const actions: ButtonProps[] = [
    { label: 'Open the camera', icon: 'camera', onPress: () => navigation.navigate('Camera') },
  ];
  if (recoverablePhotos.length > 0) {
    actions.push({
      label: 'Recover an expired photo',
      onPress: () => navigation.navigate('Tabs', { screen: 'MyProfile' }, { pop: true }),
    });
  }
  return (
    <EmptyState
      icon="camera"
      title="Take a new photo"
      text="You have no fresh photo, so your profile is hidden and swiping is paused. Your chats stay open."
      actions={actions}
    />
  );
}
