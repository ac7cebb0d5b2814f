import { randomInt } from 'node:crypto';
import type { Family } from '../../src/api/types';
import { LIMITS } from '../../src/domain/validation';

const alphabet = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const lifetimeMs = 14 * 24 * 60 * 60 * 1000;

export function generateCode(length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export function createInvite(now: Date): Pick<Family, 'invite_code' | 'invite_expires_at'> {
  return {
    invite_code: generateCode(LIMITS.inviteCodeLength),
    invite_expires_at: new Date(now.getTime() + lifetimeMs).toISOString(),
  };
}

export function isInviteValid(family: Family, inviteCode: string, now: Date): boolean {
  return (
    family.invite_code === inviteCode &&
    family.invite_expires_at !== null &&
    Date.parse(family.invite_expires_at) > now.getTime()
  );
}
