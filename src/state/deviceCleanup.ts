import { z } from 'zod';
import { parseJson } from '../api/transport';
import type { Account } from '../api/types';
import type { Device, KeyValueStorage } from '../device/types';

const CLEANUP_KEY = 'v1/cleanup';

const cleanupSchema = z
  .object({ memberIds: z.array(z.string()), directories: z.array(z.string()) })
  .catch({ memberIds: [], directories: [] });

/** What is removed from the device at the next sign-out and the next launch. */
type Cleanup = z.infer<typeof cleanupSchema>;

function getMembershipPrefix(account: Account): string {
  return `v1/accounts/${account.id}/`;
}

/** An account has one member id per family, and its data outlives each membership. */
export async function recordMemberId(storage: KeyValueStorage, account: Account): Promise<void> {
  if (account.member_id === null) return;
  await storage.setItem(getMembershipPrefix(account) + account.member_id, 'true');
}

/** Returns the current and former member ids under which this device holds the account's data. */
export async function listMemberIds(storage: KeyValueStorage, account: Account): Promise<string[]> {
  const prefix = getMembershipPrefix(account);
  const recordedIds = (await storage.getAllKeys())
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
  return account.member_id === null ? recordedIds : [...recordedIds, account.member_id];
}

async function readCleanup(storage: KeyValueStorage): Promise<Cleanup> {
  return cleanupSchema.parse(parseJson((await storage.getItem(CLEANUP_KEY)) ?? ''));
}

export async function scheduleCleanup(
  storage: KeyValueStorage,
  { memberIds = [], directories = [] }: Partial<Cleanup>,
): Promise<void> {
  const stored = await readCleanup(storage);
  const cleanup: Cleanup = {
    memberIds: [...new Set([...stored.memberIds, ...memberIds])],
    directories: [...new Set([...stored.directories, ...directories])],
  };
  await storage.setItem(CLEANUP_KEY, JSON.stringify(cleanup));
}

/** Removes the members' directories, and every storage key that has a member's id as a segment. */
export async function eraseMembers({ storage, files }: Device, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  const keys = await storage.getAllKeys();
  await storage.removeItems(
    keys.filter((key) => key.split('/').some((segment) => memberIds.includes(segment))),
  );
  await Promise.all(memberIds.map((memberId) => files.remove(`members/${memberId}`)));
}

/** The cleanup stays scheduled, because a service that is still stopping may write again. */
export async function runCleanup(device: Device): Promise<void> {
  const { memberIds, directories } = await readCleanup(device.storage);
  await eraseMembers(device, memberIds);
  await Promise.all(directories.map((directory) => device.files.remove(directory)));
}

/** Runs the cleanup for the last time. Call it at launch. */
export async function finishCleanup(device: Device): Promise<void> {
  if ((await device.storage.getItem(CLEANUP_KEY)) === null) return;
  await runCleanup(device);
  await device.storage.removeItems([CLEANUP_KEY]);
}
