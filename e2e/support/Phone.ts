import { expect, type Locator, type Page } from '@playwright/test';

import type { PhoneControls } from '../../dev/mobile/browser/phoneControls';
import type { Company } from './Company';

type ControlName = Exclude<keyof PhoneControls, 'devServer'>;

/** The app's browser entry in one page, with the controls of its stand-in phone. */
export class Phone {
  /** Applies from the next `install` or `signIn`. */
  fontScale = 1;

  constructor(
    readonly page: Page,
    private readonly company: Company,
  ) {}

  /** Opens a fresh install at `url`, with no permission granted yet. */
  async install(url = '/'): Promise<void> {
    const settings = {
      'phone.apiUrl': this.company.server.baseUrl,
      'phone.clockOffsetMs': String((await this.company.server.getTime()) - Date.now()),
      'phone.uses24HourClock': 'true',
      'phone.fontScale': String(this.fontScale),
    };
    await this.page.addInitScript((values) => {
      Object.entries(values).forEach(([key, value]) => (localStorage[key] ??= value));
    }, settings);
    await this.page.goto(url);
    await this.page.getByRole('heading').first().waitFor({ timeout: 90_000 });
  }

  /** Installs the app, grants every permission, signs in without a code and opens `url`. */
  async signIn(person: string, url = '/'): Promise<void> {
    await this.install();
    await this.control('changeLocationSettings', { permission: 'always' });
    await this.control('changeNotificationSettings', 'granted');
    await this.control('signIn', this.company.getEmail(person));
    await this.control('skipPermissionsScreen');
    await expect(this.page.getByRole('tablist').last()).toBeVisible();
    if (url !== '/') await this.control('openUrl', url);
  }

  /** Restarts the app on the current route. State that lives only in the screen, such as an open sheet, is lost. */
  async restartInLanguage(languageTag: string): Promise<void> {
    await this.page.evaluate((tag) => localStorage.setItem('phone.languageTag', tag), languageTag);
    await this.page.reload();
    await this.page.getByRole('heading').first().waitFor();
    await this.page.waitForLoadState('networkidle');
  }

  /** Calls one of the controls that the dev panel also uses. */
  control<Name extends ControlName>(name: Name, ...args: Parameters<PhoneControls[Name]>) {
    return this.page.evaluate(
      ([controlName, controlArgs]) => Reflect.apply(window.phoneControls[controlName], undefined, controlArgs),
      [name, args] as [ControlName, unknown[]],
    ) as Promise<Awaited<ReturnType<PhoneControls[Name]>>>;
  }

  async arriveAt(siteName: string): Promise<void> {
    await this.control('arriveAt', await this.company.findSite(siteName));
  }

  /** Moves the server's and the phone's clocks to "YYYY-MM-DD HH:MM". */
  async setTime(localTime: string): Promise<void> {
    await this.company.setTime(localTime);
    await this.control('syncClock');
  }

  /** Finds text on the screen in front. Inactive tabs and covered screens stay in the DOM. */
  getText(text: string | RegExp): Locator {
    const uncovered = this.page.locator(':not([aria-hidden=true] *)');
    return this.page.getByText(text, { exact: true }).and(uncovered).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Presses the frontmost button of that name, which is a sheet's or dialog's when one is open. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).last().click();
  }

  /** Selects a tab or segment whose name starts with `name`. */
  async selectTab(name: string): Promise<void> {
    await this.page
      .getByRole('tab', { name: new RegExp(`^${name}`) })
      .last()
      .click();
  }

  /** Sets the DateTimeField with that label to `YYYY-MM-DD` or `HH:MM`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.pressButton(new RegExp(`^${label}:`));
    await this.getField('Picker value').fill(value);
    await this.pressButton('Set');
  }

  /** Makes the API's answers for paths that match `pattern` never arrive, or be a 500. */
  async breakRequests(pattern: RegExp, failure: 'hang' | 'serverError'): Promise<void> {
    const matchesUrl = (url: URL) => url.origin === this.company.server.baseUrl && pattern.test(url.pathname);
    await this.page.route(matchesUrl, async (route) => {
      if (failure === 'hang') return;
      await route.fulfill({
        status: 500,
        headers: { 'Content-Type': 'application/problem+json', 'Access-Control-Allow-Origin': '*' },
        body: JSON.stringify({ status: 500, code: 'internal', title: 'Internal Server Error', detail: '' }),
      });
    });
  }
}
