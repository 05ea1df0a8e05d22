import { SIGN_IN_LIMITS } from '@daylit/domain/limits/signIn';
import { useEmailSignIn } from '../../hooks/useEmailSignIn';
import { EntryCard } from './EntryCard';
import { SingleFieldForm } from './SingleFieldForm';

export function SignInPage() {
  const { delivery, requestCode, verifyCode, changeEmail, ...formState } = useEmailSignIn();

  if (!delivery) {
    return (
      <EntryCard key="email" title="Sign in" text="We’ll e-mail you a code.">
        <SingleFieldForm
          label="E-mail address"
          submitLabel="Send code"
          inputProps={{ type: 'email', autoComplete: 'email' }}
          onSubmit={requestCode}
          {...formState}
        />
      </EntryCard>
    );
  }

  const { email, isResend } = delivery;
  const codeDescription = isResend ? 'a new code' : `a ${SIGN_IN_LIMITS.codeLength}-digit code`;
  return (
    <EntryCard key="code" title="Enter your code" text={`We sent ${codeDescription} to ${email}.`}>
      <SingleFieldForm
        label="Code"
        submitLabel="Sign in"
        inputProps={{ inputMode: 'numeric', autoComplete: 'one-time-code' }}
        onSubmit={(code) => verifyCode(email, code)}
        {...formState}
      />
      <div className="cluster">
        <button
          className="button"
          disabled={formState.isPending}
          onClick={() => requestCode(email)}
        >
          Send again
        </button>
        <button className="button" onClick={changeEmail}>
          Change address
        </button>
      </div>
    </EntryCard>
  );
}
