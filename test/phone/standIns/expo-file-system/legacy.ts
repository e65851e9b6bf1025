import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const readDirectoryAsync = async (uri: string) => readdirSync(fileURLToPath(uri));
