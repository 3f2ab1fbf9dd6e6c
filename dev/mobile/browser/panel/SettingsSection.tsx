import type { BrowserPhone } from '../createBrowserPhone';
import type { PhoneControls } from '../phoneControls';

function Checkbox(props: { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void }) {
  return (
    <label>
      <input type="checkbox" checked={props.isChecked} onChange={() => props.onChange(!props.isChecked)} />{' '}
      {props.label}
    </label>
  );
}

function Select<Value extends string>(props: {
  label: string;
  values: Value[];
  value: Value;
  onChange: (value: Value) => void;
}) {
  return (
    <label>
      {props.label}{' '}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

function reinstallApp(): void {
  localStorage.clear();
  location.assign('/');
}

export function SettingsSection({ phone, controls }: { phone: BrowserPhone; controls: PhoneControls }) {
  const { status, promptAnswer } = phone.location.state;

  return (
    <section id="phone-settings" aria-label="Phone settings" tabIndex={-1}>
      <h2>Phone settings</h2>
      <Checkbox
        label="Airplane mode"
        isChecked={!phone.network.isOnline()}
        onChange={(isOn) => controls.setOnline(!isOn)}
      />
      <Checkbox
        label="Location services"
        isChecked={status.areServicesEnabled}
        onChange={(areServicesEnabled) => controls.changeLocationSettings({ areServicesEnabled })}
      />
      <Checkbox
        label="Precise"
        isChecked={status.isPrecise}
        onChange={(isPrecise) => controls.changeLocationSettings({ isPrecise })}
      />
      <Select
        label="Location permission"
        values={['undetermined', 'denied', 'whileUsing', 'always']}
        value={status.permission}
        onChange={(permission) => controls.changeLocationSettings({ permission })}
      />
      <Select
        label="Answer to the location prompt"
        values={['always', 'whileUsing', 'denied']}
        value={promptAnswer}
        onChange={(answer) => controls.updateLocation({ promptAnswer: answer })}
      />
      <Select
        label="Notification permission"
        values={['undetermined', 'denied', 'granted']}
        value={phone.notifications.state.permission}
        onChange={controls.changeNotificationSettings}
      />
      <Select
        label="Answer to the notification prompt"
        values={['granted', 'denied']}
        value={phone.notifications.state.promptAnswer}
        onChange={controls.setNotificationPromptAnswer}
      />
      <p>
        <button onClick={reinstallApp}>Reinstall app</button>
      </p>
    </section>
  );
}
