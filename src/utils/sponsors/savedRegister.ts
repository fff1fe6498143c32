/** The device's copy of the register. It is public data, so all accounts share it. */

import { array, number, object, string } from 'yup';

import type { RegisterInfo } from '@/api/sponsors';

import { readRegisterFile, writeRegisterFile } from './registerFiles';
import { buildRegisterIndex, type RegisterIndex } from './registerIndex';

const INFO_FILE_NAME = 'sponsor-register.json';
const SNAPSHOT_FILE_NAME = 'sponsor-register.jsonl';

const infoSchema = object({
  version: string().required(),
  publishedOn: string().required(),
  organisationCount: number().required(),
  routes: array(string().required()).required(),
}).json();

/** Null when no copy is saved, or its description is unreadable. */
export async function readSavedRegisterInfo(): Promise<RegisterInfo | null> {
  const text = await readRegisterFile(INFO_FILE_NAME);
  return infoSchema.isValidSync(text) ? infoSchema.cast(text) : null;
}

export async function loadSavedRegisterIndex(): Promise<RegisterIndex> {
  return buildRegisterIndex((await readRegisterFile(SNAPSHOT_FILE_NAME)) ?? '');
}

export async function saveRegister(info: RegisterInfo, snapshot: string): Promise<void> {
  // A Wi-Fi sign-in page can answer in the server's place, and must not replace a good copy.
  if (!snapshot.startsWith('{')) throw new Error('snapshot does not start with a JSON header.');
  // The description goes last, so that an interrupted save is repeated.
  await writeRegisterFile(SNAPSHOT_FILE_NAME, snapshot);
  await writeRegisterFile(INFO_FILE_NAME, JSON.stringify(info));
}
