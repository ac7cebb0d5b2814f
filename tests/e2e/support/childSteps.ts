import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { ApiMember } from '../../../dev/demo/apiActions';
import { getButton, getVisibleText, selectOption } from './readingSteps';

/** Resolves with the child's profile, for which the guardian's client acts. */
export async function createChild(guardian: ApiMember, displayName: string): Promise<ApiMember> {
  const id = randomUUID();
  await guardian.client.POST('/children', { body: { id, display_name: displayName } });
  return { ...guardian, displayName, memberId: id };
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function chooseProfile(page: Page, name: string): Promise<void> {
  await getButton(page, 'Switch profile').last().click();
  await selectOption(page, name);
}

export async function switchProfile(page: Page, name: string): Promise<void> {
  await chooseProfile(page, name);
  await expect(getVisibleText(page, `Reading as ${name}`)).toBeVisible();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await getButton(page, digit).click();
}

/** Reads the code from the open pairing sheet. */
export async function readPairingCode(page: Page): Promise<string> {
  return (await page.getByTestId('pairing-code').textContent()) ?? '';
}
