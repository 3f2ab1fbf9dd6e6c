import type { Company } from './Company';
import { expect } from './fixtures';
import type { Phone } from './Phone';

/** Requests a code on the sign-in screen and returns it from the mailbox. */
export async function requestCode(phone: Phone, company: Company, person: string): Promise<string> {
  await phone.getField('Email').fill(company.getEmail(person));
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your email')).toBeVisible();
  return company.readEmail(person, /^\d{6}$/m);
}

export async function signInWithCode(phone: Phone, company: Company, person: string): Promise<void> {
  const code = await requestCode(phone, company, person);
  await phone.getField('Code').fill(code);
}

/** Queues a shift with a break, from 08:00 to 12:00 on 2027-02-01, on a signed-in phone that stays offline. */
export async function punchShiftOffline(phone: Phone): Promise<void> {
  await expect.poll(() => phone.control('listRegionIds')).not.toEqual([]);
  await phone.control('setOnline', false);
  const taps = { '08:00': 'Clock in', '10:00': 'Start break', '10:15': 'End break', '12:00': 'Clock out' };
  for (const [time, buttonName] of Object.entries(taps)) {
    await phone.setTime(`2027-02-01 ${time}`);
    await phone.pressButton(buttonName);
    await expect(phone.getButton(buttonName)).toBeHidden();
  }
}

export async function removeMember(company: Company, person: string): Promise<void> {
  const { memberId } = await company.connectAs(person);
  await (await company.connectAs('dana')).delete('/members/{id}', { path: { id: memberId } });
}
