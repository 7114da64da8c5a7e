import { expect } from './app';

/** Runs in the page. A browser drops the props that limit scaling, so they are read from React. */
function scaleText(scale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaled = rule.replace(/(font-size|line-height):(\d+px)/g, '$1:calc($2 * var(--scale))');
    return insertRule.call(this, scaled, index);
  };
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`:root { --scale: ${scale} }`);
  document.adoptedStyleSheets = [sheet];

  const limit = (node) => {
    const own = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (let fiber = own?.return; fiber && !fiber.stateNode?.nodeType; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const most = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      if (most) return node.style.setProperty('--scale', String(Math.min(scale, most)));
    }
  };
  new MutationObserver(() =>
    document.querySelectorAll('[dir]:not([style*="--scale"])').forEach(limit),
  ).observe(document, { childList: true, subtree: true });
}

/** Does what a phone's text size setting does: it scales every text, and tells the app so. */
export async function enlargeText(page, scale) {
  await page.addInitScript(scaleText, scale);
  let told = false;
  await page.route('**/_expo/static/js/web/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    // react-native-web reports a fixed scale of 1.
    const body = script.replaceAll('fontScale:1,', `fontScale:${scale},`);
    told ||= body !== script;
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  return async () => {
    expect(told, 'the app was told of the text size').toBe(true);
    const sizes = await page
      .locator('[dir]')
      .evaluateAll((nodes) => nodes.map((node) => getComputedStyle(node).fontSize));
    expect(sizes, 'small text grew').toContain(`${14 * scale}px`);
  };
}
