import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'google-chrome', 'google-chrome-stable', 'chromium-browser'];
const INSTALLED_AT = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  `${process.env.PROGRAMFILES}\\Google\\Chrome\\Application\\chrome.exe`,
  `${process.env['PROGRAMFILES(X86)']}\\Microsoft\\Edge\\Application\\msedge.exe`,
];

export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const onPath = COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return [chromium.executablePath(), ...onPath, ...INSTALLED_AT].find((path) => existsSync(path));
}

// Chromium heeds only the last such list, so this repeats what Playwright needs switched off.
const OFF_FOR_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];
// Web pages that draw each window's own toolbar, at more than a second of processor time.
const TOOLBAR_PAGES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];
// An idle process that Chromium starts for each new context.
const SPARE_RENDERER = 'SpareRendererForSitePerProcess';

/** For `chromium.launch`. The camera is Chromium's fake one. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-gpu',
    `--disable-features=${[...OFF_FOR_PLAYWRIGHT, ...TOOLBAR_PAGES, SPARE_RENDERER]}`,
  ],
} satisfies LaunchOptions;
