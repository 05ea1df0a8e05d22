import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { DOCUMENTS, type DocumentId } from '../../config/documents/documents';
import { useRootNavigation } from '../../hooks/useRootNavigation';

const ICONS: Record<DocumentId, IconName> = {
  standards: 'handshake',
  safetyTips: 'shield-heart',
  terms: 'file-lines',
  privacy: 'lock',
  licenses: 'scale-balanced',
};

type DocumentRowProps = { documentId: DocumentId };

export function DocumentRow({ documentId }: DocumentRowProps) {
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={ICONS[documentId]}
      title={DOCUMENTS[documentId].title}
      onPress={() => navigation.navigate('Document', { documentId })}
    />
  );
}
