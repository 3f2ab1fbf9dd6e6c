import type { BrowserPhone } from '../createBrowserPhone';
import type { PhoneControls } from '../phoneControls';
import { LocationSection } from './LocationSection';
import { SettingsSection } from './SettingsSection';
import { SignInSection } from './SignInSection';
import { usePolledValue } from './usePolledValue';

const TIME_STEPS = [
  { label: '+1 min', minutes: 1 },
  { label: '+6 min', minutes: 6 },
  { label: '+20 min', minutes: 20 },
  { label: '+1 h', minutes: 60 },
  { label: '+8 h', minutes: 480 },
  { label: '+1 day', minutes: 1440 },
];

interface PanelProps {
  phone: BrowserPhone;
  controls: PhoneControls;
}

function NotificationSection({ controls }: Pick<PanelProps, 'controls'>) {
  const notifications = controls.listNotifications();
  return (
    <section aria-label="Notifications">
      <h2>Notifications</h2>
      {notifications.length === 0 && <small>None</small>}
      {notifications.map(({ id, title, body, actionTitle }) => [
        <button key={id} className="notification" onClick={() => controls.tapNotification(id, 'body')}>
          <strong>{title}</strong>
          <br />
          {body}
        </button>,
        actionTitle && (
          <button key={`${id}.action`} onClick={() => controls.tapNotification(id, 'action')}>
            {actionTitle}
          </button>
        ),
      ])}
    </section>
  );
}

function TimeSection({ controls, now, timeZone }: Pick<PanelProps, 'controls'> & { now: number; timeZone?: string }) {
  return (
    <section aria-label="Time">
      <h2>
        Time <span>{new Date(now).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short', timeZone })}</span>
      </h2>
      {TIME_STEPS.map(({ label, minutes }) => (
        <button key={label} onClick={() => void controls.advanceMinutes(minutes)}>
          {label}
        </button>
      ))}
      <button onClick={() => void controls.runBackgroundTask()}>Background wake</button>
      <button onClick={controls.returnToApp}>Reopen app</button>
      <button onClick={() => location.reload()}>Restart app</button>
    </section>
  );
}

/** The phone's surroundings. It renders several times a second and reads the stand-ins directly. */
export function Panel({ phone, controls }: PanelProps) {
  const now = usePolledValue(phone.clock.now, 200) ?? 0;
  const session = controls.getSessionState();
  const organization = session.status === 'signedIn' ? session.me.organization : undefined;

  return (
    <>
      {organization ? (
        <LocationSection location={phone.location} controls={controls} orgId={organization.id} />
      ) : (
        <SignInSection controls={controls} />
      )}
      <NotificationSection controls={controls} />
      <TimeSection controls={controls} now={now} timeZone={organization?.timezone} />
      <SettingsSection phone={phone} controls={controls} />
    </>
  );
}
