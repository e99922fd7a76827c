import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Imitates the system's font scale, which react-native-web ignores. The two props that limit
 * scaling never reach the DOM, so they are read from the `Text` component above each element.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((scale) => {
    function getTextScale(element: HTMLElement): number {
      const [, fiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (
        let node: Fiber | null = fiber ?? null, depth = 0;
        node && depth < 5;
        node = node.return, depth += 1
      ) {
        if (node.memoizedProps?.allowFontScaling === false) return 1;
        const maxScale = node.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale !== undefined) return Math.min(scale, maxScale);
      }
      return scale;
    }

    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>(
        '#root [dir=auto]:not([data-scaled])',
      )) {
        element.dataset.scaled = 'true';
        if (element.matches('input, textarea')) element.style.fontSize = `${16 * scale}px`;
        else element.style.zoom = String(getTextScale(element));
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
