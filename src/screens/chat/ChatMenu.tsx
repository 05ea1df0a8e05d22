import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useUnmatch } from '../../hooks/chat/useUnmatch';
import { useBlockAction } from '../../hooks/safety/useBlockAction';

type ChatMenuProps = {
  peerId: string;
  name: string;
  onOpenProfile: () => void;
  onOpenAlbum: () => void;
  onReport: () => void;
};

export function ChatMenu({ peerId, name, onOpenProfile, onOpenAlbum, onReport }: ChatMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const blockAction = useBlockAction(peerId, name);
  const unmatchPeer = useUnmatch(peerId, {
    title: `Unmatch ${name}?`,
    message: 'The chat and your albums close for both of you. This can’t be undone.',
    confirmLabel: 'Unmatch',
  });

  return (
    <>
      <IconButton icon="ellipsis" label="Chat options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        actions={[
          { label: 'View profile', icon: 'user', onPress: onOpenProfile },
          { label: 'Open album', icon: 'images', onPress: onOpenAlbum },
          { label: 'Unmatch', icon: 'heart-crack', onPress: unmatchPeer },
          blockAction,
          { label: 'Report', icon: 'flag', danger: true, onPress: onReport },
        ]}
      />
    </>
  );
}
