import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';

/** Serious and critical axe violations. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run('#root', {
      resultTypes: ['violations'],
      // This rule concerns keyboard scrolling in a browser; native scroll views need no tab stop.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    });
    // Initials and mark numbers are symbols, which WCAG 2.5.3 does not count as a visible label.
    const hasSymbolicText = (selector: string): boolean =>
      Boolean(
        document.querySelector(selector)?.querySelector('svg text, [data-testid=client-initials]'),
      );
    // For a control that the viewport cuts off, axe compares only the lines above the edge.
    const isCutOff = (selector: string): boolean =>
      (document.querySelector(selector)?.getBoundingClientRect().bottom ?? 0) > window.innerHeight;
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(
            ({ target }) =>
              id !== 'label-content-name-mismatch' ||
              !(hasSymbolicText(String(target)) || isCutOff(String(target))),
          )
          .map(({ html, failureSummary }) => `axe ${id}: ${html.slice(0, 120)} ${failureSummary}`),
      );
  });
}

/** Controls below the minimum touch size, and words that are broken across lines or cut off. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minTouchSize) => {
    const faults: string[] = [];
    const isShown = (element: Element): boolean =>
      element.checkVisibility() && element.closest('[aria-hidden=true]') === null;

    const controlSelector =
      'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=menuitem], [role=button]';
    for (const control of [...document.querySelectorAll(`#root :is(${controlSelector})`)].filter(
      isShown,
    )) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) < minTouchSize) {
        faults.push(
          `small target ${Math.round(width)}×${Math.round(height)}: ${control.ariaLabel ?? control.textContent}`,
        );
      }
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const element = walker.currentNode.parentElement;
      if (!element?.closest('#root') || !isShown(element)) continue;
      const isEllipsized = element.closest('[class*=r-textOverflow], [style*=line-clamp]') !== null;
      const box = (element.closest('div, h1') ?? element).getBoundingClientRect();
      for (const match of (walker.currentNode.textContent ?? '').matchAll(
        /[\p{L}\d][\p{L}\d.,:]+/gu,
      )) {
        const range = new Range();
        range.setStart(walker.currentNode, match.index);
        range.setEnd(walker.currentNode, match.index + match[0].length);
        const rectangles = [...range.getClientRects()];
        const { left, right } = range.getBoundingClientRect();
        const isBroken = new Set(rectangles.map(({ top }) => Math.round(top))).size > 1;
        const isCut = right > box.right + 1 || (left < innerWidth && right > innerWidth + 1);
        if (isBroken || (isCut && !isEllipsized))
          faults.push(`${isBroken ? 'broken' : 'clipped'} word: ${match[0]}`);
      }
    }
    return faults;
  }, MIN_TOUCH_SIZE);
}
