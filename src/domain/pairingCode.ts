import { z } from 'zod';

export const PAIRING_CODE_LENGTH = 8;

export const pairingCodeSchema = z
  .string()
  .toUpperCase()
  .min(1, 'required')
  .length(PAIRING_CODE_LENGTH, 'invalid');
