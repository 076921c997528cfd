import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, else a browser on PATH. Undefined leaves the choice to Playwright, which has its own. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    (NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined)
  );
}
