import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useRootNavigation } from '../../hooks/useRootNavigation';

export function OnboardingMenu() {
  const navigation = useRootNavigation();
  const signOut = useSignOut();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis" label="Account options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your account"
        subtitle="Nobody can see you until you finish. You can close Daylit and carry on later."
        actions={[
          { label: 'Sign out', icon: 'arrow-right-from-bracket', onPress: () => void signOut() },
          {
            label: 'Delete account',
            icon: 'trash-can',
            danger: true,
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
    </>
  );
}
