import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** Operates the preview by role and label, as a screen reader user would, and operates its fakes. */
export class Phone {
  constructor(readonly page: Page) {}

  getByRole(role: Role, name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  /** Ignores the screens that are mounted below the current one. */
  getText(text: Name) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  tapButton(name: Name) {
    return this.getButton(name).click();
  }

  openTab(name: string) {
    return this.getByRole('tab', name).click();
  }

  chooseOption(name: Name) {
    return this.getByRole('radio', name).click();
  }

  fillField(name: Name, text: string) {
    return this.getByRole('textbox', name).fill(text);
  }

  /** Opens the date field labelled `label` and enters `date` as YYYY-MM-DD. */
  async pickDate(label: string, date: string) {
    await this.tapButton(new RegExp(`^${label}: `));
    await this.fillField(label, date);
  }

  async dragBy(locator: ReturnType<Page['locator']>, offset: { x: number; y: number }) {
    await locator.hover();
    const box = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(
      box.x + box.width / 2 + offset.x,
      box.y + box.height / 2 + offset.y,
      { steps: 12 },
    );
    await this.page.mouse.up();
  }

  /** Merges `state` into the store that `createDevStore` made under `name`. */
  async setDevState(name: string, state: object) {
    await this.callDevControl(name, 'setState', state);
  }

  /** Calls a method of the object that `exposeDevControl` exposed under `name`. */
  async callDevControl(name: string, methodName: string, ...methodArguments: unknown[]) {
    await this.page.waitForFunction(
      (controlName) => window.devControls?.[controlName] !== undefined,
      name,
    );
    return this.page.evaluate(
      (call) => window.devControls[call.name][call.methodName](...call.methodArguments),
      { name, methodName, methodArguments },
    );
  }

  /** The phone's clock stands still except for this. */
  async advanceClock(durationMs: number) {
    const { clockOffsetMs } = await this.callDevControl('phone', 'getState');
    await this.setDevState('phone', { clockOffsetMs: clockOffsetMs + durationMs });
  }

  setAirplaneMode(isAirplaneMode: boolean) {
    return this.setDevState('phone', { isAirplaneMode });
  }

  /** Kills the app and opens it again at `path`. */
  async relaunchApp(path = '/') {
    await this.page.goto(new URL(path, this.page.url()).href);
  }
}
