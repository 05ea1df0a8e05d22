import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { QuestionLayout } from '../../components/QuestionLayout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRootNavigation } from '../../hooks/useRootNavigation';

type SignInPageProps = {
  title: string;
  subtitle: string;
  action: ButtonProps;
  children: ReactNode;
};

export function SignInPage({ action, ...questionProps }: SignInPageProps) {
  const navigation = useRootNavigation();
  return (
    <Screen
      scroll
      header={<ScreenHeader onBack={() => navigation.goBack()} />}
      footer={<Button {...action} />}
    >
      <QuestionLayout {...questionProps} />
    </Screen>
  );
}
