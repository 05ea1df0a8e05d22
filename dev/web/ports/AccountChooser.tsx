import { useState } from 'react';
import { TEST_ACCOUNTS } from '../../seed/testAccounts';

interface AccountChooserProps {
  providerName: string;
  /** Receives null when the chooser is cancelled. */
  onChoose: (email: string | null) => void;
}

function showAsModal(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function AccountChooser({ providerName, onChoose }: AccountChooserProps) {
  const [typedEmail, setTypedEmail] = useState('');
  const title = `Choose a test ${providerName} account`;
  return (
    <dialog
      ref={showAsModal}
      className="account-chooser"
      aria-label={title}
      onCancel={() => onChoose(null)}
    >
      <form
        method="dialog"
        onSubmit={(event) => {
          event.preventDefault();
          onChoose(typedEmail.toLowerCase());
        }}
      >
        <h2>{title}</h2>
        {TEST_ACCOUNTS.map(({ email, name }) => (
          <button key={email} type="button" className="account" onClick={() => onChoose(email)}>
            <strong>{name}</strong>
            {email}
          </button>
        ))}
        <label>
          Another address
          <input
            type="email"
            required
            value={typedEmail}
            onChange={(event) => setTypedEmail(event.target.value)}
          />
        </label>
        <button type="submit">Use this address</button>
        <button type="button" onClick={() => onChoose(null)}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}
