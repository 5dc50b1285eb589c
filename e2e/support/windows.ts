// The windows that the app is laid out in, with their safe areas, and what can be wrong with a layout.
import type { CDPSession, Page } from '@playwright/test';

import { button, expect } from './app';

export const WINDOWS = {
  phone: { width: 390, height: 844, top: 47, bottom: 34, sides: 0 },
  'small phone': { width: 320, height: 568, top: 20, bottom: 0, sides: 0 },
  'small phone on its side': { width: 667, height: 375, top: 0, bottom: 0, sides: 0 },
  'phone on its side': { width: 844, height: 390, top: 0, bottom: 21, sides: 47 },
  'half a phone': { width: 360, height: 400, top: 24, bottom: 0, sides: 0 },
  tablet: { width: 820, height: 1180, top: 24, bottom: 20, sides: 0 },
  'tablet on its side': { width: 1180, height: 820, top: 24, bottom: 20, sides: 0 },
};
export type WindowName = keyof typeof WINDOWS;

const sessions = new WeakMap<Page, CDPSession>();

async function devtools(page: Page) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  return sessions.get(page)!;
}

/** The browser's own text size. The app reads it as it loads. */
export async function setTextScale(page: Page, scale: number) {
  await (await devtools(page)).send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** On a screen that has a Back button, which shows when the safe area has been taken up. */
export async function showIn(page: Page, name: WindowName) {
  const { width, height, top, bottom, sides } = WINDOWS[name];
  await page.setViewportSize({ width, height });
  await (
    await devtools(page)
  ).send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom, left: sides, right: sides },
  });
  await expect.poll(() => button(page, 'Back').boundingBox()).toMatchObject({ x: sides + 16, y: top + 6 });
}

/** Each control or text that overlaps another, leaves the safe area or is cut off, and each control that is too small. */
export function layoutFaults(page: Page, name: WindowName) {
  return page.evaluate(({ width, height, top, bottom, sides }) => {
    const CONTROLS = '[role=button], [role=radio], [role=switch]:not(input), [role=slider]';
    const faults: string[] = [];
    const parts = [];
    for (const element of document.querySelectorAll<HTMLElement>(`${CONTROLS}, [dir=auto], input`)) {
      const box = element.getBoundingClientRect();
      const label = element.ariaLabel ?? (element.textContent || element.dataset.testid);
      // The waveform's markers and handles lie on it by design.
      if (box.width * box.height === 0 || element.closest('[data-testid=timeline]')) continue;
      if (element.matches(CONTROLS) && Math.min(box.width, box.height) < 43.5) faults.push(`${label} is too small`);
      if (element.matches('[dir=auto]:not(h1), input') && element.scrollWidth > element.clientWidth + 1) {
        faults.push(`${label} is cut off`);
      }

      const shown = { left: box.left, right: box.right, top: box.top, bottom: box.bottom };
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        const [{ overflowX, overflowY }, clip] = [getComputedStyle(outer), outer.getBoundingClientRect()];
        if (overflowX === 'auto')
          [shown.left, shown.right] = [Math.max(shown.left, clip.left), Math.min(shown.right, clip.right)];
        if (overflowY === 'auto')
          [shown.top, shown.bottom] = [Math.max(shown.top, clip.top), Math.min(shown.bottom, clip.bottom)];
      }
      if (shown.right <= shown.left || shown.bottom <= shown.top) continue;
      const beyond = Math.max(
        sides - shown.left,
        shown.right - width + sides,
        top - shown.top,
        shown.bottom - height + bottom,
      );
      if (beyond > 0.5) faults.push(`${label} leaves the safe area`);
      parts.push({ element, label, ...shown });
    }
    for (const [index, a] of parts.entries()) {
      for (const b of parts.slice(index + 1)) {
        const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        if (across > 1 && down > 1 && !a.element.contains(b.element)) faults.push(`${a.label} overlaps ${b.label}`);
      }
    }
    return faults;
  }, WINDOWS[name]);
}
