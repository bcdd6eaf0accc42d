import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { fromRoot } from '../../../scripts/lib/shell.js';

const TOUCH_TARGET = 44;
const AREAS = readdirSync(fromRoot('apps/mobile/src/i18n/locales/en')).map(
  (file) => parse(file).name,
);
const UNTRANSLATED = `\\b(${AREAS.join('|')})\\.[a-z]\\w+|\\{\\{|\\bundefined\\b|\\bNaN\\b`;

/** Sets the browser's own font size, from the next page load. The app follows it as on a phone. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** What a look at the screen would show: small targets, raw keys, and text that does not fit. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(
    ([least, untranslated]) => {
      const faults = new Set<string>();
      const all = [...document.querySelectorAll<HTMLElement>('#root *, [role=dialog] *')].filter(
        (element) => element.checkVisibility() && !element.closest('svg, [aria-hidden=true]'),
      );

      for (const element of all) {
        const words = [...element.childNodes].filter((node) => node instanceof Text);
        const text = words.map(({ data }) => data).join('');
        const name = (element.ariaLabel ?? element.textContent).slice(0, 50);
        if (new RegExp(untranslated).test(`${text} ${element.ariaLabel ?? ''}`)) {
          faults.add(`untranslated: ${name}`);
        }

        const box = element.getBoundingClientRect();
        const isTarget = element.matches(
          'a, button, input, [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]',
        );
        if (isTarget && Math.round(Math.min(box.width, box.height)) < least) {
          faults.add(`small target: ${name}`);
        }
        if (!isTarget && !text.trim()) continue;

        // Whatever scrolls may hold more than it shows, but only in its own direction.
        let [fitsAcross, fitsDown] = [true, true];
        for (let frame = element.parentElement; frame; frame = frame.parentElement) {
          const { overflowX, overflowY, display } = getComputedStyle(frame);
          if (display === 'contents') continue;
          fitsAcross &&= overflowX !== 'auto';
          fitsDown &&= overflowY !== 'auto';
          const { left, right, top, bottom } = frame.getBoundingClientRect();
          if (
            (fitsAcross && (box.left < left - 1 || box.right > right + 1)) ||
            (fitsDown && bottom > top && (box.top < top - 1 || box.bottom > bottom + 1))
          ) {
            faults.add(`spills out: ${name}`);
          }
        }

        for (const node of words) {
          for (const { 0: word, index } of node.data.matchAll(/(?<!\S)[\w:]{2,12}(?!\S)/g)) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lines = new Set([...range.getClientRects()].map(({ top }) => top));
            if (lines.size > 1) faults.add(`broken word: ${word}`);
          }
        }
      }
      return [...faults];
    },
    [TOUCH_TARGET, UNTRANSLATED] as const,
  );
}
