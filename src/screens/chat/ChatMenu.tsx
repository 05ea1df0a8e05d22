import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useUnmatch } from '../../hooks/chat/useUnmatch';

type ChatMenuProps = {
  peerId: string;
  name: string;
  onOpenProfile: () => void;
  onOpenAlbum: () => void;
};

export function ChatMenu({ peerId, name, onOpenProfile, onOpenAlbum }: ChatMenuProps) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const unmatchPeer = useUnmatch(peerId, {
    title: `Unmatch ${name}?`,
    message: 'The chat and your albums close for both of you. This can’t be undone.',
    confirmLabel: 'Unmatch',
  });
  const closeSheet = () => setOpenSheet(null);

  function openMenu() {
    Keyboard.dismiss();
    setOpenSheet('menu');
  }

  return (
    <>
      <IconButton icon="ellipsis" label="Chat options" onPress={openMenu} />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        actions={[
          { label: 'View profile', icon: 'user', onPress: onOpenProfile },
          { label: 'Open album', icon: 'images', onPress: onOpenAlbum },
          { label: 'Unmatch', icon: 'heart-crack', onPress: unmatchPeer },
        ]}
      />
    </>
  );
}
