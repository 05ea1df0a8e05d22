import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useUnmatch } from '../../hooks/chat/useUnmatch';
import { useBlockMember } from '../../hooks/safety/useBlockMember';

type ChatMenuProps = {
  peerId: string;
  name: string;
  onOpenProfile: () => void;
  onOpenAlbum: () => void;
  onReport: () => void;
};

export function ChatMenu({ peerId, name, onOpenProfile, onOpenAlbum, onReport }: ChatMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const blockMember = useBlockMember();
  const unmatchPeer = useUnmatch(peerId, {
    title: `Unmatch ${name}?`,
    message: 'The chat and your albums close for both of you. This can’t be undone.',
    confirmLabel: 'Unmatch',
  });

  function openMenu() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="ellipsis" label="Chat options" onPress={openMenu} />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        actions={[
          { label: 'View profile', icon: 'user', onPress: onOpenProfile },
          { label: 'Open album', icon: 'images', onPress: onOpenAlbum },
          { label: 'Unmatch', icon: 'heart-crack', onPress: unmatchPeer },
          {
            label: 'Block',
            icon: 'ban',
            danger: true,
            onPress: () => void blockMember({ userId: peerId, name }),
          },
          { label: 'Report', icon: 'flag', danger: true, onPress: onReport },
        ]}
      />
    </>
  );
}
