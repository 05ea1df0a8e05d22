import type { OperationName } from '@daylit/domain/contract/operations';
import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { httpsCallable } from 'firebase/functions';
import { App } from '../../../App';
import type { RootRouteParams } from '../../../src/navigation/routeParams';
import type { AppPorts } from '../../../src/services/ports';
import { createFakePorts } from './createFakePorts';
import { setFakeDocuments } from './fakeFirestore';
import { createMemberDocuments, USER_ID } from './memberDocuments';

const SETTLE_TIME_MS = 500;

interface AppOptions {
  /** Null is signed out. */
  userId?: string | null;
  /** Firestore documents by path. Null leaves every listener unanswered. */
  documents?: Record<string, object> | null;
  /** Results by operation name. Any other operation stays pending. */
  results?: Partial<Record<OperationName, unknown>>;
  ports?: Partial<AppPorts>;
}

jest.useFakeTimers();

/** Rethrows an error that the app reported, which its error boundary would otherwise hide. */
async function waitUntilSettled({ crashReporter }: AppPorts) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
  const [reportedError] = crashReporter.reportError.mock.lastCall ?? [];
  if (reportedError) throw reportedError;
}

/** Renders the whole app, with its real store and navigators, on the account's start screen. */
export async function renderApp({
  userId = USER_ID,
  documents = createMemberDocuments(),
  results = {},
  ports: portOverrides,
}: AppOptions = {}) {
  await AsyncStorage.clear();
  setFakeDocuments(documents);
  httpsCallable.mockReturnValue(async ({ operation }) =>
    operation in results
      ? { data: { result: results[operation], serverTime: Date.now() } }
      : new Promise(noop),
  );

  const ports = { ...createFakePorts(userId), ...portOverrides };
  render(<App ports={ports} />);
  await waitUntilSettled(ports);
  const [rootNavigator] = screen.UNSAFE_root.findAll((node) => node.props.navigation);
  const { navigation } = rootNavigator.props;
  return { ports, navigation };
}

/** Renders the app and navigates to a route. A tab is `('Tabs', { screen: 'Matches' })`. */
export async function renderScreen<Name extends keyof RootRouteParams>(
  name: Name,
  params?: RootRouteParams[Name],
  options?: AppOptions,
) {
  const app = await renderApp(options);
  act(() => app.navigation.navigate(name, params));
  await waitUntilSettled(app.ports);
  return app;
}
