import { AlertDialog } from '../../components/AlertDialog';
import { useIncognitoDialog } from '../../hooks/plus/useIncognitoDialog';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { PERK_COPY } from './perkCopy';

/** Explains incognito and offers the ways out of it, before and after a lapse. */
export function IncognitoDialog() {
  const { isVisible, closeDialog } = useIncognitoDialog();
  const navigation = useRootNavigation();
  const { isIncognitoLapsed, setIncognito } = usePerkSwitches();

  function openPaywall() {
    closeDialog();
    navigation.navigate('Paywall', { perk: 'incognito' });
  }

  function disableIncognito() {
    closeDialog();
    setIncognito(false);
  }

  const actions = [
    { label: 'Stay hidden', onPress: closeDialog },
    { label: 'Turn incognito off', onPress: disableIncognito },
  ];
  const content = isIncognitoLapsed
    ? {
        title: 'You’re still hidden',
        message:
          'Daylit Plus has ended, but nobody new can see you until you say so. Renew or turn incognito off to swipe again. Your chats carry on.',
        actions: [{ label: 'Renew Daylit Plus', onPress: openPaywall }, ...actions],
      }
    : { title: 'You’re incognito', message: PERK_COPY.incognito.description, actions };

  return (
    <AlertDialog
      visible={isVisible}
      onClose={closeDialog}
      icon={PERK_COPY.incognito.icon}
      tone="gold"
      {...content}
    />
  );
}
