import { TEST_ACCOUNTS } from '../../seed/testAccounts';
import { CopyButton } from './CopyButton';
import { PanelSection } from './PanelSection';

export function AccountsSection() {
  return (
    <PanelSection title="Test accounts" icon="users">
      <p>Sign in with one of these addresses, or join with any other.</p>
      <ul>
        {TEST_ACCOUNTS.map(({ email, name, description }) => (
          <li key={email}>
            <div>
              <strong>{email}</strong>
              <small>
                {name} · {description}
              </small>
            </div>
            <CopyButton label="Copy" text={email} />
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
