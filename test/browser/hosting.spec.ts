import { once } from 'node:events';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

import { makePhoto } from '../support/files';
import { addDocument, button, field, fillForm, saveForm } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test as base } from './support/fixtures';
import { installed } from './support/serviceWorker';

/** A plain static host, with no headers of ours, that keeps the app two folders down. */
const test = base.extend<{ host: { address: string; folder: string } }>({
  async host({}, provide, info) {
    const folder = info.outputPath('site', 'my', 'vault');
    await cp('dist/web', folder, { recursive: true });
    const files = sirv(info.outputPath('site'), { dev: true, single: 'my/vault/index.html' });
    const server = createServer(files).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await provide({ folder, address: `http://localhost:${port}/my/vault/` });
    server.close().closeAllConnections();
  },
});

test('served as static files from any path, the app asks for nothing outside it', async ({
  page,
  context,
  host,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  await passFirstLaunch(page, host.address);
  const files = [{ name: 'card.jpg', bytes: await makePhoto() }];
  const id = await addDocument(page, { title: 'Card', files });
  await expect(page).toHaveURL(`${host.address}document/${id}`);

  await page.reload();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  const outside = requests.filter(
    (url) => !/^(blob|data):/.test(url) && !url.startsWith(host.address),
  );
  expect(outside).toEqual([]);
});

test("the page's own policy stops a request to another origin, and injected script", async ({
  page,
  host,
  baseURL,
  problems,
}) => {
  await page.goto(host.address);
  await button(page, 'Accept').waitFor();
  expect(problems).toEqual([]);

  await page.evaluate((otherOrigin) => {
    const refused: string[] = [];
    Object.assign(window, { refused });
    addEventListener('securitypolicyviolation', (event) => refused.push(event.effectiveDirective));
    fetch(otherOrigin).catch(() => undefined);
    new Image().src = otherOrigin;
    document.body.appendChild(document.createElement('script')).text = 'window.injected = true';
  }, baseURL!);

  await expect
    .poll(() => page.evaluate('[...new Set(refused)].sort()'))
    .toEqual(['connect-src', 'img-src', 'script-src-elem']);
  await page.close();
  problems.length = 0;
});

test('the app can be installed, and then starts and reads a photo offline', async ({
  profile,
  host,
}) => {
  const online = await profile.launch({ serviceWorkers: 'allow' });
  await passFirstLaunch(online, host.address);
  await installed(online);
  const browser = await online.context().newCDPSession(online);
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await rm(host.folder, { recursive: true });
  const page = await profile.launch({ serviceWorkers: 'allow', offline: true });
  await page.goto(`${host.address}add`);
  const bytes = await makePhoto({ lines: ['Residence permit', 'Date of expiry: 14 March 2036'] });
  await fillForm(page, {
    title: 'Permit',
    category: 'Other',
    files: [{ name: 'permit.jpg', bytes }],
  });
  await expect(field(page, 'Expiry date')).toHaveValue(/2036/, { timeout: 90_000 });
  await saveForm(page);
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

async function release(folder: string): Promise<void> {
  const change = async (name: string, from: RegExp, to: string) =>
    writeFile(join(folder, name), (await readFile(join(folder, name), 'utf8')).replace(from, to));
  await change('index.html', /<body>/, '<body data-release="2">');
  await change('service-worker.js', /(?<="index\.html",revision:")\w+/, '2');
}

test('an update waits for the owner, and a draft survives it', async ({ profile, host }) => {
  const page = await profile.launch({ serviceWorkers: 'allow' });
  await passFirstLaunch(page, host.address);
  await installed(page);
  await addDocument(page, { title: 'Lease' });
  await button(page, 'Back').click();
  await button(page, 'Add document').click();
  await fillForm(page, { title: 'Half typed' });

  await release(host.folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(field(page, 'Title')).toHaveValue('Half typed');

  await page.goto(host.address);
  await expect(page.locator('body')).not.toHaveAttribute('data-release');
  await button(page, 'Restart').click();
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  await button(page, 'Add document').click();
  await expect(field(page, 'Title')).toHaveValue('Half typed');
});
