import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './src/components/ConfirmProvider';
import { ToastProvider } from './src/components/ToastProvider';
import { colors } from './src/config/theme';
import { AccountSessionContext, useWatchedAccountSession } from './src/hooks/useAccountSession';
import { PortsContext } from './src/hooks/usePorts';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import type { AppPorts } from './src/services/ports';

type AppProps = { ports: AppPorts };

export function App({ ports }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PortsContext value={ports}>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => ports.crashReporter.reportError(error)}
          >
            <ToastProvider>
              <ConfirmProvider>
                <AccountRoot />
              </ConfirmProvider>
            </ToastProvider>
          </ErrorBoundary>
        </PortsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AccountRoot() {
  const session = useWatchedAccountSession();
  if (!session) return null;
  return (
    <AccountSessionContext key={session.userId} value={session}>
      <Provider store={session.store}>
        <RootNavigator />
      </Provider>
    </AccountSessionContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
