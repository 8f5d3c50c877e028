import type { Page } from '@playwright/test';

/** What the scripts that a page has fetched so far took on the wire. */
export function scriptKilobytes(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scripts = performance
      .getEntriesByType('resource')
      .filter(({ name }) => /\.m?js$/.test(name));
    return scripts.reduce((sum, script) => sum + script.toJSON().encodedBodySize, 0) / 1000;
  });
}
