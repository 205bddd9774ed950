import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import type { TestAgent, TestServer } from '../../server/testing/server';
import { screens } from './browser';

type Status = 'Available' | 'Busy' | 'Away' | 'Offline';

/** The agent app in a browser, used as an agent would. */
export class AgentApp {
  /** Uncaught errors in the page, for a test to assert that there are none. */
  errors: Error[] = [];
  page: Page;
  server: TestServer;

  constructor(page: Page, server: TestServer) {
    this.page = page;
    this.server = server;
    page.on('pageerror', error => this.errors.push(error));
  }

  /** The Sign-in screen, in a browser profile of its own. */
  static async open(
    browser: Browser,
    server: TestServer,
    options: BrowserContextOptions = {},
  ) {
    const context = await browser.newContext({
      ...screens.landscape,
      permissions: [
        'camera',
        'microphone',
        'notifications',
        'clipboard-read',
        'clipboard-write',
      ],
      ...options,
    });
    const app = new AgentApp(await context.newPage(), server);
    await app.page.goto(`${server.url}/agent/`);
    return app;
  }

  /** On Home and connected. Make `agent` with `server.addAgent`, which opens no socket of its own. */
  static async signedIn(
    browser: Browser,
    server: TestServer,
    agent: TestAgent,
    options?: BrowserContextOptions,
  ) {
    const app = await AgentApp.open(browser, server, options);
    await app.signIn(agent.email, await server.passwordFor(agent));
    await app.page
      .getByRole('radio', { name: 'Available', disabled: false })
      .waitFor();
    return app;
  }

  static async available(...args: Parameters<typeof AgentApp.signedIn>) {
    const app = await AgentApp.signedIn(...args);
    await app.setStatus('Available');
    return app;
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Text that is on show, and not on a screen underneath. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  get sheet() {
    return this.page.getByRole('alertdialog', { name: 'Incoming call' });
  }

  get controls() {
    return this.page.getByRole('toolbar', { name: 'Call controls' });
  }

  get notes() {
    return this.page.getByRole('textbox', { name: 'Notes' });
  }

  async signIn(email: string, password: string) {
    await this.button('Sign in with your organisation').click();
    await this.page.getByLabel('Email').fill(email);
    await this.page.getByLabel('Password').fill(password);
    await this.button('Sign in').click();
  }

  /** A bottom tab (Home, Admin, Settings) or a top one (Queue, Recent, Contacts…). */
  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async setStatus(name: Status) {
    await this.page.getByRole('radio', { name }).click();
    await this.statusIs(name);
  }

  statusIs(name: Status) {
    return this.page.getByRole('radio', { name, checked: true }).waitFor();
  }

  async accept() {
    await this.button('Accept').click();
    await this.controls.waitFor();
  }

  /** Opens an in-call panel by its label, unless it is open, and returns it. */
  async openPanel(name: string) {
    const panel = this.page.getByRole('region', { name, exact: true });
    if (!(await panel.isVisible())) {
      await this.controls.getByRole('button', { name }).click();
    }
    await panel.waitFor();
    return panel;
  }

  async end() {
    await this.button('End').click();
    await this.page.getByRole('heading', { name: 'Wrap-up' }).waitFor();
  }

  async wrapUp(outcome = 'Resolved', notes?: string) {
    await this.page
      .getByRole('combobox', { name: 'Outcome' })
      .selectOption({ label: outcome });
    if (notes !== undefined) {
      await this.notes.fill(notes);
    }
    await this.button('Save').click();
    await this.page.getByRole('tab', { name: 'Queue' }).waitFor();
  }

  close() {
    return this.page.context().close();
  }

  /** Straight after Hold, a press is taken for the second half of a double tap. */
  async resume() {
    await this.page.waitForTimeout(500);
    await this.button('Resume').click();
  }
}
