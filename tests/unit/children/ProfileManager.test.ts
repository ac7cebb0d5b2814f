import { ProfileManager } from '../../../src/features/children/ProfileManager';
import { createMemoryDevice, createTestClock } from '../../support/memoryDevice';

let clock;
let device;
let manager;

async function launchManager() {
  const launched = new ProfileManager(device);
  await launched.loadProfile();
  return launched;
}

async function enterWrongPins(count) {
  for (let index = 0; index < count; index++) await manager.verifyPin('0000');
}

beforeEach(async () => {
  clock = createTestClock('2024-03-13T12:00:00Z');
  device = createMemoryDevice({ clock });
  manager = await launchManager();
  await manager.selectChild('ben');
  await manager.setPin('2468');
});

test('the current profile and the PIN survive a restart', async () => {
  expect((await launchManager()).store.getState()).toMatchObject({ childId: 'ben', hasPin: true });
});

test('only the right PIN is accepted', async () => {
  expect([await manager.verifyPin('1111'), await manager.verifyPin('2468')]).toEqual([false, true]);
});

test('the fifth wrong PIN blocks the right one, also after a restart', async () => {
  await enterWrongPins(5);
  clock.advanceBy(29_000);
  expect(await (await launchManager()).verifyPin('2468')).toBe(false);
});

test('the right PIN is accepted after the delay', async () => {
  await enterWrongPins(5);
  clock.advanceBy(30_000);
  expect(await manager.verifyPin('2468')).toBe(true);
});

test('clearing removes the stored profile and PIN', async () => {
  await manager.clearProfileAndPin();
  expect((await launchManager()).store.getState()).toMatchObject({ childId: null, hasPin: false });
});
