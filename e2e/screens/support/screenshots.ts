import type {Page} from '@playwright/test';
import type {Device} from '../../support/Device';

const LARGE_FONT_SCALE = 1.3;

/** Imitates the phone's text size setting, except that it ignores `maxFontSizeMultiplier`. */
function buildFontScaleCss(scale: number): string {
  return [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule)
    .filter(rule => rule.selectorText.includes('.text-') && rule.style.fontSize)
    .map(
      ({selectorText, style}) => `${selectorText} {
        font-size: calc(${style.fontSize} * ${scale}) !important;
        line-height: calc(${style.lineHeight} * ${scale}) !important;
      }`,
    )
    .join('\n');
}

async function saveScreenshot(
  page: Page,
  variant: string,
  stateName: string,
): Promise<void> {
  const {width, height} = page.viewportSize()!;
  await page.screenshot({
    path: `screenshots/${width}x${height}/${variant}/${stateName}.png`,
  });
}

export async function saveScreenshots(
  device: Device,
  stateName: string,
): Promise<void> {
  const {page} = device;
  await device.waitForImages();
  await device.forEachTheme(theme => saveScreenshot(page, theme, stateName));

  const style = await page.addStyleTag({
    content: await page.evaluate(buildFontScaleCss, LARGE_FONT_SCALE),
  });
  await device.waitForLayout();
  await saveScreenshot(page, 'large-text', stateName);
  await style.evaluate((element: Element) => element.remove());
  await device.waitForLayout();
}
