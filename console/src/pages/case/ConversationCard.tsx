import type { EvidenceMessage } from '@daylit/domain/model/safety';
import { isAbusive } from '@daylit/domain/safety/wordFilter';
import { Time } from '../../components/Time';
import { CaseCard } from './CaseCard';

type ConversationCardProps = { messages: EvidenceMessage[]; name: string };

export function ConversationCard({ messages, name }: ConversationCardProps) {
  return (
    <CaseCard title="Conversation">
      {messages.length === 0 ? (
        <p className="secondary">They exchanged no messages.</p>
      ) : (
        <ol className="conversation">
          {messages.map(({ author, text, sentAt }, index) => {
            const isFlagged = isAbusive(text);
            return (
              <li key={index} data-author={author} data-flagged={isFlagged}>
                <span className="caption">
                  {author === 'reported' ? name : 'Reporter'} · <Time time={sentAt} />
                  {isFlagged && <span className="error"> · Flagged by the word filter</span>}
                </span>
                <p className="typed-text">{text}</p>
              </li>
            );
          })}
        </ol>
      )}
    </CaseCard>
  );
}
