import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { screens } from './browser';

/** A browser gives each person a phone of their own; a page is used as it is. */
type Device = Browser | Page;

type CallOptions = {
  name?: string;
  topic?: string;
  screen?: BrowserContextOptions;
};

async function open(device: Device, url: string, screen = {}) {
  const page = 'newContext' in device ? await device.newPage(screen) : device;
  await page.goto(url);
  return page;
}

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name });

/** Gives a name and topic, passes the device check, and is in the queue. */
export async function callAsCustomer(
  device: Device,
  serverUrl: string,
  slug: string,
  {
    name = 'Carmen Ruiz',
    topic = 'Billing',
    screen = screens.phone,
  }: CallOptions = {},
) {
  const page = await open(device, `${serverUrl}/join/${slug}`, screen);
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('radio', { name: topic, exact: true }).check();
  await button(page, 'Continue').click();
  await button(page, 'Join the queue').click();
  await button(page, 'Leave the queue').or(button(page, 'End call')).waitFor();
  return page;
}

/** Opens an invitation's link, and is in the call. */
export async function joinByLink(
  device: Device,
  link: string,
  screen: BrowserContextOptions = screens.phone,
) {
  const page = await open(device, link, screen);
  await button(page, 'Join the call').click();
  await untilInCall(page);
  return page;
}

export function untilInCall(page: Page) {
  return button(page, 'End call').waitFor();
}

export function hangUp(page: Page) {
  return button(page, 'End call').click();
}

/** Opens a panel unless it has opened itself, and returns its region. */
export async function openPanel(
  page: Page,
  name: 'Chat' | 'Share' | 'Co-browse',
) {
  const control = page
    .getByRole('group', { name: 'Call controls' })
    .getByRole('button', { name });
  if ((await control.getAttribute('aria-expanded')) === 'false') {
    await control.click();
  }
  return page.getByRole('region', { name, exact: true });
}

/** Presses a button that opens the file picker, on either side's page, and picks this file. */
export async function chooseFile(
  page: Page,
  label: string,
  name: string,
  buffer: Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  // The server goes by the content, whatever type is claimed.
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/pdf' });
}
