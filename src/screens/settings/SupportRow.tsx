import { Linking } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { usePorts } from '../../hooks/usePorts';
import { useToast } from '../../hooks/useToast';

type SupportRowProps = { title: string };

export function SupportRow({ title }: SupportRowProps) {
  const { supportEmail } = usePorts().appInfo;
  const showToast = useToast();

  function openMailApp() {
    Linking.openURL(`mailto:${supportEmail}`).catch(() => {
      showToast(`This phone has no mail app. Write to ${supportEmail}.`);
    });
  }

  return <ListRow icon="envelope" title={title} subtitle={supportEmail} onPress={openMailApp} />;
}
