import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { everyPage } from '@/model/document';
import { startUpkeep } from '@/vault/upkeep';
import { seededRandom } from '../../../dev/random';
import { FAULTS, injectFaults } from '../../support/faults';
import { openTestVault, startApp, stopApp, testDevice } from '../../support/testVault';
import { expected, modelOf, randomCommand } from '../../support/vaultModel';

const FAULT_COUNT = Number(process.env.FAULTS ?? 200);

async function expectTidy(vault, { documents }) {
  await startUpkeep(vault);
  const pages = [...vault.snapshot.getState().byId.values()].flatMap(everyPage);
  expect((await vault.device.files.list()).sort()).toEqual(
    pages.map((page) => page.filePath).sort(),
  );
  expect(new Set([...vault.device.system.pending.values()].map(({ day }) => day))).toEqual(
    new Set(Object.values(documents).flatMap(({ reminders }) => reminders)),
  );
}

test(
  'after a fault at any write, the vault is wholly before or wholly after the command',
  { timeout: 600 * FAULT_COUNT },
  async () => {
    const random = seededRandom(1);
    const device = testDevice();
    const faults = injectFaults(device);
    let vault = await openTestVault(device);
    let model = await modelOf(vault);

    async function failRecovery() {
      faults.failAfter(random.between(0, 6), random.pick(FAULTS));
      const state = (await startApp(device)).state.getState();
      if (state.status === 'open') await startUpkeep(state.open);
      await stopApp(device);
      faults.heal();
    }

    while (faults.struck < FAULT_COUNT) {
      const { name, run, after } = randomCommand(random, model);
      // Fails ever later writes until the command goes through. The last step is a stride, so that
      // the writes after the transaction are struck too.
      for (let writes = 0; model !== after; writes += random.pick([1, 1, 1, 4])) {
        faults.failAfter(writes, random.pick(FAULTS));
        const succeeded = await run(vault).then(
          () => true,
          () => false,
        );
        await stopApp(device);
        expect(faults.heal() || succeeded, `${name} fails only by a fault`).toBe(true);
        if (random.chance(1 / 4)) await failRecovery();

        vault = await openTestVault(device);
        const found = await modelOf(vault);
        if (succeeded || isDeepStrictEqual(found, expected(after))) model = after;
        expect(found, `${name}, failing after ${writes} writes`).toEqual(expected(model));
        await expectTidy(vault, found);
      }
    }
  },
);

test.each(FAULTS)('a first launch that meets a %s can be started again', async (kind) => {
  for (let writes = 0, struck = true; struck; writes += 1) {
    const device = testDevice();
    const faults = injectFaults(device);
    faults.failAfter(writes, kind);
    await startApp(device);
    await stopApp(device);
    struck = faults.heal();
    expect((await openTestVault(device)).snapshot.getState().categories).toHaveLength(8);
  }
});
