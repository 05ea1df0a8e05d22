import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ExportDataRow } from './ExportDataRow';

export function AccountActionsPanel() {
  const navigation = useRootNavigation();
  const signOut = useSignOut();
  return (
    <Panel divided>
      <ExportDataRow />
      <ListRow
        icon="arrow-right-from-bracket"
        title="Sign out"
        chevron={false}
        onPress={() => void signOut()}
      />
      <ListRow
        icon="trash-can"
        title="Delete account"
        danger
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Panel>
  );
}
