import { format } from 'date-fns';
import { findSignInCode } from '../../services/findSignInCode';
import { callDevApi } from '../browserStack';
import { CopyButton } from './CopyButton';
import { PanelSection } from './PanelSection';
import { usePolledList } from './usePolledList';

const fetchMessages = () => callDevApi('listInboxMessages');

export function InboxSection() {
  const { items: messages, status } = usePolledList(fetchMessages);
  return (
    <PanelSection title="Inbox" icon="inbox" status={status}>
      {messages.length === 0 && <p>Sign-in codes sent to any address or number arrive here.</p>}
      <ul className="scrolling">
        {messages.map(({ id, channel, to, subject, body, receivedAt }) => {
          const code = findSignInCode(body);
          return (
            <li key={id}>
              <details>
                <summary>
                  <strong>{channel === 'mail' ? subject : 'Text message'}</strong>
                  <small>
                    {to} · {format(receivedAt, 'HH:mm:ss')}
                  </small>
                </summary>
                <p>{body}</p>
              </details>
              {code && <CopyButton label={code} text={code} />}
            </li>
          );
        })}
      </ul>
    </PanelSection>
  );
}
