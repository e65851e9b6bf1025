import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { disk } from './disk';
import { plainCopy, type OwnersFile } from './plainCopy';

/** The half of expo-sharing that receives. A string stands for a link. */
export const sharedIn = { payloads: [] as (OwnersFile | string)[], fetched: [] as string[] };

const folder = join(disk.cache, 'expo-sharing');

export function getSharedPayloads() {
  return sharedIn.payloads.map((each) => ({
    shareType: typeof each === 'string' ? 'url' : 'file',
  }));
}

export async function getResolvedSharedPayloadsAsync() {
  return sharedIn.payloads.map((each) => {
    if (typeof each !== 'string') {
      const contentUri = plainCopy(each.bytes, folder, randomUUID(), each.name);
      return { contentUri, originalName: each.name };
    }
    sharedIn.fetched.push(each);
    return { contentUri: each, originalName: null };
  });
}

export function clearSharedPayloads() {
  sharedIn.payloads = [];
  rmSync(folder, { recursive: true, force: true });
}
