import type { Page } from '@playwright/test';

export const PHONES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
};

/** Gives the page the size and the safe area of a phone. */
export async function emulatePhone(page: Page, phoneName: keyof typeof PHONES) {
  const { viewport, insets } = PHONES[phoneName];
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Enlarges the text on screen as a phone's text size setting would. The browser has no such setting,
 * so this reads `allowFontScaling` and `maxFontSizeMultiplier` from each text's React props.
 */
export function scaleText(page: Page, fontScale: number) {
  return page.evaluate((fontScale) => {
    function findScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined)
        fiber = fiber.return;
      if (!fiber || fiber.memoizedProps.allowFontScaling === false) return 1;
      return Math.min(fontScale, fiber.memoizedProps.maxFontSizeMultiplier);
    }
    const texts = [...document.querySelectorAll('[dir], input')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, scale: findScale(element), fontSize, lineHeight };
    });
    for (const { element, scale, fontSize, lineHeight } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
