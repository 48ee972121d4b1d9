import { chromium } from 'playwright-core';
import { checkPortsFree, findChromium } from './prerequisites.mjs';
import { seed, startBackend, startPreview } from './servers.mjs';
import { onStop } from './supervise.mjs';

const FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Draws the point cloud on a computer with no graphics card.
  '--enable-unsafe-swiftshader',
];

/** Chromium, with a fresh stack behind it unless that of `npm run dev` is `running`. */
export async function openBrowser({ running }) {
  const executablePath = findChromium();
  if (!running) {
    await checkPortsFree(['preview']);
    await Promise.all([startBackend().then(seed), startPreview()]);
  }
  const browser = await chromium.launch({ executablePath, args: FLAGS, handleSIGINT: false });
  onStop(() => browser.close());
  return browser;
}
