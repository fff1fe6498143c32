import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/**
 * Emulates a phone's text size setting, from the next resize until the next page load.
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((fontScale) => {
    // An element is scaled again when a render replaces the size that was set here.
    const scaledFontSizes = new WeakMap<HTMLElement, string>();

    function getMultiplier(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    }

    function scaleNewText(): void {
      const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea');
      // Every size is read before any is written, because nested text can inherit its parent's.
      const measurements = Array.from(elements)
        .filter((element) => scaledFontSizes.get(element) !== element.style.fontSize)
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });
      for (const { element, fontSize, lineHeight } of measurements) {
        const multiplier = getMultiplier(element);
        element.style.fontSize = `${fontSize * multiplier}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
        scaledFontSizes.set(element, element.style.fontSize);
      }
    }

    // dev/fontScale.ts passes this value to `useWindowDimensions`.
    document.documentElement.dataset.fontScale = String(fontScale);
    scaleNewText();
    new MutationObserver(scaleNewText).observe(document.body, {
      attributeFilter: ['style'],
      childList: true,
      subtree: true,
    });
  }, fontScale);
}
