import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { RefusalData } from '@daylit/domain/refusal';
import { useConsoleDispatch } from '../../store/createConsoleStore';
import { endSession } from '../../store/firebaseThunks';
import { EntryCard } from './EntryCard';

type NoAccessPageProps = { refusal: RefusalData };

export function NoAccessPage({ refusal }: NoAccessPageProps) {
  const dispatch = useConsoleDispatch();
  return (
    <EntryCard title="Moderators only" text={describeRefusal(refusal)}>
      <button className="button" data-variant="primary" onClick={() => void dispatch(endSession())}>
        Use another account
      </button>
    </EntryCard>
  );
}
