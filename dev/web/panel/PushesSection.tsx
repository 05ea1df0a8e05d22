import type { PushMessage } from '@daylit/domain/push';
import { format } from 'date-fns';
import { callDevApi } from '../browserStack';
import { updateDeviceState } from '../deviceState';
import { PanelSection } from './PanelSection';
import { usePolledList } from './usePolledList';

const fetchPushes = () => callDevApi('listPushes');

interface PushesSectionProps {
  userId: string | null;
  onRestartApp: () => void;
}

export function PushesSection({ userId, onRestartApp }: PushesSectionProps) {
  const { items: pushes, status } = usePolledList(fetchPushes);

  function launchFromMessage(launchMessage: PushMessage) {
    updateDeviceState({ launchMessage });
    onRestartApp();
  }

  return (
    <PanelSection title="Pushes" icon="bell" status={status}>
      {pushes.length === 0 && <p>Pushes to phones that allow notifications are listed here.</p>}
      <ul className="scrolling">
        {pushes.map(({ message, sentAt }) => (
          <li key={sentAt}>
            <div>
              <strong>{message.title}</strong>
              <small>
                {message.body} · {format(sentAt, 'HH:mm:ss')}
              </small>
            </div>
            {message.recipientId === userId && (
              <button onClick={() => launchFromMessage(message)}>Cold start</button>
            )}
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
