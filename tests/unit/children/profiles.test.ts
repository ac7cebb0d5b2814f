import { calculatePinDelayMs, resolveCurrentMemberId } from '../../../src/domain/profiles';

function buildMembers({ isGuardian = true, isChildActive = true } = {}) {
  return new Map([
    ['mei', { id: 'mei', is_active: true, is_guardian: isGuardian }],
    ['ben', { id: 'ben', is_active: isChildActive, is_child: true }],
  ]);
}

test.each([
  ['is the child for a guardian', buildMembers(), 'ben'],
  ['is the child until the members are loaded', new Map(), 'ben'],
  ['falls back once the child is removed', buildMembers({ isChildActive: false }), 'mei'],
  ['falls back once the guardianship ends', buildMembers({ isGuardian: false }), 'mei'],
])('the current member %s', (_title, members, expectedId) => {
  expect(resolveCurrentMemberId(members, 'mei', 'ben')).toBe(expectedId);
});

test('the PIN delay doubles from the fifth failure, up to 15 minutes', () => {
  expect([4, 5, 6, 40].map(calculatePinDelayMs)).toEqual([0, 30_000, 60_000, 900_000]);
});
