import { DocumentView } from '../../components/DocumentView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DOCUMENTS } from '../../config/documents/documents';
import type { RootScreenProps } from '../../navigation/routeParams';

export function DocumentScreen({ navigation, route }: RootScreenProps<'Document'>) {
  return (
    // Focusable, so that a keyboard can scroll a page that has no controls.
    <Screen
      scroll
      scrollProps={{ tabIndex: 0 }}
      header={<ScreenHeader onBack={() => navigation.goBack()} />}
    >
      <DocumentView {...DOCUMENTS[route.params.documentId]} />
    </Screen>
  );
}
