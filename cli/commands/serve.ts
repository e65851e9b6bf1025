import { fileURLToPath } from 'node:url';
import { serveApp } from '../serve';
import { print } from '../terminal';

// From dist/cli, where this file runs once it is built.
const BUILT_APP = fileURLToPath(new URL('../web', import.meta.url));

export async function run({ port }: { port: number }): Promise<void> {
  const { url } = await serveApp(BUILT_APP, port);
  print(`Expiry Vault is at ${url}`);
}
