import type { DocumentId } from '../../config/documents/documents';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { DocumentScreen } from '../../screens/settings/DocumentScreen';
import { RootStack } from '../RootStack';

export type SettingsRouteParams = {
  Settings: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  Document: { documentId: DocumentId };
};

export const settingsRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </>
);

export const deletionRoutes = (
  <>
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const documentRoutes = (
  <>
    <RootStack.Screen name="Document" component={DocumentScreen} />
  </>
);
