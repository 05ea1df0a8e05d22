import { onAuthStateChanged } from 'firebase/auth';
import { useReducer, useRef, useSyncExternalStore } from 'react';
import { StoreSection } from '../../billing/StoreSection';
import { getPageUrl } from '../../stackPorts';
import { firebase, stackPorts } from '../browserStack';
import { simulateForegroundEvent } from '../simulateForegroundEvent';
import { AccountsSection } from './AccountsSection';
import { ClockSection } from './ClockSection';
import { CreditsSection } from './CreditsSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { JobsSection } from './JobsSection';
import { PushesSection } from './PushesSection';

const subscribeToAuth = (onChange: () => void) => onAuthStateChanged(firebase.auth, onChange);
const getSignedInUserId = () => firebase.auth.currentUser?.uid ?? null;

export function Workbench() {
  const userId = useSyncExternalStore(subscribeToAuth, getSignedInUserId);
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);
  const isFirstPhone = Number(window.location.port) === stackPorts.app;
  const otherPhonePort = isFirstPhone ? stackPorts.secondApp : stackPorts.app;
  const frameRef = useRef<HTMLIFrameElement>(null);

  function returnToApp() {
    const appDocument = frameRef.current?.contentDocument;
    if (appDocument) simulateForegroundEvent(appDocument);
  }

  return (
    <div className="workbench">
      <main className="phone-frame">
        <iframe ref={frameRef} key={launchCount} title="Daylit app" src="/" />
      </main>
      <aside className="panel" aria-label="Dev panel">
        <header>
          <h1>
            Dev panel <span>{isFirstPhone ? 'First phone' : 'Second phone'}</span>
          </h1>
          <nav className="button-row">
            <button onClick={restartApp}>Restart app</button>
            <a href={getPageUrl(otherPhonePort)} target="_blank">
              {isFirstPhone ? 'Second phone' : 'First phone'}
            </a>
            <a href={getPageUrl(stackPorts.console)} target="_blank">
              Moderation console
            </a>
          </nav>
        </header>
        <div className="panel-columns">
          <div>
            <InboxSection />
            <AccountsSection />
            <PushesSection userId={userId} onRestartApp={restartApp} />
            <StoreSection userId={userId} />
          </div>
          <div>
            <DeviceSection onChange={returnToApp} />
            <ClockSection onRestartApp={restartApp} />
            <JobsSection />
            <CreditsSection userId={userId} />
          </div>
        </div>
      </aside>
    </div>
  );
}
