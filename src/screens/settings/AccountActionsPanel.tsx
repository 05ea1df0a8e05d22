import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ExportDataRow } from './ExportDataRow';

type AccountActionsPanelProps = {
  /** Rows to show first. */
  children?: ReactNode;
};

export function AccountActionsPanel({ children }: AccountActionsPanelProps) {
  const navigation = useRootNavigation();
  const signOut = useSignOut();
  return (
    <Panel divided>
      {children}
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
