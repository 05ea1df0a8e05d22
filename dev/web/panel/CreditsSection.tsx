import { callDevTools } from './callDevTools';
import { PanelSection } from './PanelSection';
import { usePanelAction } from './usePanelAction';

const CREDITS_BY_LABEL = {
  'super like': { superLikes: 1 },
  boost: { boosts: 1 },
  extension: { extensions: 1 },
  recover: { recovers: 1 },
  game: { games: 1 },
};

interface CreditsSectionProps {
  userId: string | null;
}

export function CreditsSection({ userId }: CreditsSectionProps) {
  const { runAction, isRunning, status } = usePanelAction();
  return (
    <PanelSection title="Credits" icon="bolt" status={status}>
      {userId === null ? (
        <p>Sign in on this phone to grant credits.</p>
      ) : (
        <div className="button-row">
          {Object.entries(CREDITS_BY_LABEL).map(([label, credits]) => (
            <button
              key={label}
              disabled={isRunning}
              onClick={() =>
                runAction(async () => {
                  await callDevTools('grantCredits', userId, credits);
                  return `Granted 1 ${label}.`;
                })
              }
            >
              +1 {label}
            </button>
          ))}
        </div>
      )}
    </PanelSection>
  );
}
