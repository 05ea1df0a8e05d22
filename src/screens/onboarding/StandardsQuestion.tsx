import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useProfileSubmission } from '../../hooks/onboarding/useProfileSubmission';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { OnboardingPage } from './OnboardingPage';

const STANDARD_SUMMARIES = [
  {
    icon: 'face-smile',
    title: 'Be yourself, as you are today',
    subtitle: 'Your own name, age and face.',
  },
  {
    icon: 'heart',
    title: 'Be kind',
    subtitle: 'No hate, threats or pressure. Take no for an answer.',
  },
  { icon: 'hand', title: 'Ask first', subtitle: 'Nothing sexual unless you both want it.' },
  {
    icon: 'lock',
    title: 'Keep private things private',
    subtitle: 'Don’t share chats or albums, and never ask for money.',
  },
  {
    icon: 'flag',
    title: 'Tell us when something is wrong',
    subtitle: 'A moderator reviews every report.',
  },
] as const;

export function StandardsQuestion() {
  const navigation = useRootNavigation();
  const { submitProfile, isPending, error } = useProfileSubmission();
  return (
    <OnboardingPage
      step="standards"
      title="Our community standards"
      subtitle="Everyone on Daylit has agreed to them."
      footer={
        <>
          {error ? <Banner tone="error" text={error} /> : null}
          <Button label="I agree" busy={isPending} onPress={() => void submitProfile()} />
        </>
      }
    >
      <Panel divided>
        {STANDARD_SUMMARIES.map((summary) => (
          <ListRow key={summary.title} iconTone="accent" {...summary} />
        ))}
      </Panel>
      <Button
        variant="link"
        label="Read the standards in full"
        onPress={() => navigation.navigate('Document', { documentId: 'standards' })}
      />
    </OnboardingPage>
  );
}
