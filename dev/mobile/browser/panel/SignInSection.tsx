import type { PhoneControls } from '../phoneControls';
import { usePolledValue } from './usePolledValue';

export function SignInSection({ controls }: { controls: PhoneControls }) {
  const { devServer } = controls;
  const logins = usePolledValue(devServer.listLogins, 5000) ?? [];
  const newestMessage = usePolledValue(devServer.listMessages, 1000)?.[0];

  return (
    <>
      <section aria-label="Test logins">
        <h2>
          Test logins <span>Type one into the app, or click it to skip the code.</span>
        </h2>
        {logins.map(({ email, description }) => (
          <p key={email}>
            <button onClick={() => void controls.signIn(email)}>{email}</button> <small>{description}</small>
          </p>
        ))}
      </section>
      <section aria-label="Mailbox">
        <h2>Mailbox</h2>
        <p>{newestMessage ? `To ${newestMessage.to}: ${newestMessage.subject}` : 'Sign-in codes appear here.'}</p>
        <strong>{newestMessage?.text.match(/\b\d{6}\b/)?.[0]}</strong>
        <a href={`${devServer.baseUrl}/dev/mailbox`} target="_blank" rel="noreferrer">
          Open the mailbox
        </a>
      </section>
    </>
  );
}
