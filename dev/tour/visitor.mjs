import { createFormat } from '@leafwall/core/units/createFormat.js';
import path from 'node:path';
import { LOGINS, PASSWORD } from '../seed/logins.mjs';
import { PREVIEW_URL } from '../stack/environment.mjs';
import { logOf } from '../stack/supervise.mjs';
import { layoutFaults } from './layoutFaults.mjs';
import { translatorFor } from './messages.mjs';

const HEIGHT_PX = 844;
const PATIENCE_MS = 60 * 1000;
/** Long enough for a panel to finish sliding up. */
const SETTLE_MS = 450;
/** Chromium's own reports: of a request that the app saw refused, and of its software graphics. */
const BROWSER_NOISE = /^Failed to load resource|GL Driver Message|software WebGL/;

/** One person with a fresh phone. Whatever goes wrong on their screen lands in `problems`. */
export async function createVisitor(browser, { chapter, folder, language, region = 'IT', width }) {
  const t = await translatorFor(language);
  const context = await browser.newContext({
    viewport: { width, height: HEIGHT_PX },
    locale: `${language}-${region}`,
    timezoneId: 'Europe/Rome',
  });
  context.setDefaultTimeout(PATIENCE_MS);
  // Without Metro's socket, saving a file does not reload the page in mid-tour.
  await context.routeWebSocket(/\/(hot|message)/, () => {});

  const page = await context.newPage();
  const problems = new Set();
  page.on('pageerror', (error) => problems.add(error.stack));
  page.on('console', (message) => {
    const serious = ['error', 'warning'].includes(message.type());
    if (serious && !BROWSER_NOISE.test(message.text())) problems.add(message.text());
  });
  page.on('dialog', (dialog) => dialog.accept());

  const topmost = (locator) => locator.filter({ visible: true }).last();
  const named = (label) => topmost(page.getByLabel(label, { exact: true }));
  const text = (words) => topmost(page.getByText(words));
  const tap = (label) => named(label).click();
  const fill = (label, value) => named(label).fill(value);
  const fileFor = (name) => path.join(folder, `${chapter}-${name}.png`);
  const setOffline = (offline) =>
    page.evaluate((faults) => window.leafwall?.faults.set(faults), { offline });

  async function open() {
    await page.goto(PREVIEW_URL);
    const loaded = await page.evaluate(() => 'leafwall' in window);
    if (!loaded) throw new Error(`The app did not load: see ${logOf('preview')}.`);
  }

  return {
    page,
    t,
    folder,
    problems,
    named,
    text,
    tap,
    fill,
    open,
    fileFor,
    format: createFormat({ language, units: 'metric' }),
    see: (words) => text(words).waitFor(),
    setOffline,

    async back() {
      await topmost(page.getByLabel(/(^Go|,) back$/)).click();
      // The header's arrow acts a frame after it is pressed.
      await page.waitForTimeout(SETTLE_MS);
    },

    async close() {
      // The emulator would go on running a closed page's queries at every write.
      await setOffline(true);
      await context.close();
    },

    /** Taps a control that opens a file picker, and chooses `files` there. */
    async chooseFiles(label, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(label)]);
      await chooser.setFiles(files);
    },

    /** Taps a control that shares a file, and returns the browser's download of it. */
    async download(label) {
      const [file] = await Promise.all([page.waitForEvent('download'), tap(label)]);
      return file;
    },

    async pick(label, value) {
      await tap(new RegExp(`^${label}: `));
      await fill(label, value);
    },

    async signIn({ email, password = PASSWORD } = LOGINS.owner) {
      if (!page.url().startsWith(PREVIEW_URL)) await open();
      await fill(t('forms.email'), email);
      await fill(t('forms.password'), password);
      await tap(t('auth.signIn'));
    },

    async openPlot(name, tab) {
      await tap(new RegExp(`^${name}`));
      if (tab) await tap(t(`navigation.tab.${tab}`));
    },

    /** Saves a screenshot, after scrolling the locator `from` to the top, and checks the layout. */
    async shot(name, from) {
      await from?.evaluate((element) => {
        element.style.scrollMarginTop = '32px';
        element.scrollIntoView();
      });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: fileFor(name) });
      for (const fault of await page.evaluate(layoutFaults)) problems.add(`${name}: ${fault}`);
    },
  };
}
