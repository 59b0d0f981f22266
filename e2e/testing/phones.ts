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

/** Makes every mounted `useWindowDimensions` report `fontScale`, which is always 1 in a browser. */
function reportFontScale(fontScale) {
  const root = document.getElementById('root');
  const container = root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))];
  const fibers = [container.stateNode.current];
  for (const fiber of fibers) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
    }
    fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
  }
}

/** Enlarges each text, within the `allowFontScaling` and `maxFontSizeMultiplier` of its props. */
function enlargeTexts(fontScale) {
  function findScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
    if (!fiber || fiber.memoizedProps.allowFontScaling === false) return 1;
    return Math.min(fontScale, fiber.memoizedProps.maxFontSizeMultiplier);
  }
  const texts = [...document.querySelectorAll('[dir], [dir] > span, input')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, scale: findScale(element), fontSize, lineHeight };
  });
  for (const { element, scale, fontSize, lineHeight } of texts) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Imitates a phone's text size setting on the current screen. The browser has no such setting. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate(reportFontScale, fontScale);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.evaluate(enlargeTexts, fontScale);
}
