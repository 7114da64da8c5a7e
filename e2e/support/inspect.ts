import { AxeBuilder } from '@axe-core/playwright';

/** Runs in the page. Returns the route on show, and what is wrong with its controls and layout. */
function measure() {
  const TARGET = 48;
  const LEAST_PANE = 96;
  const ROLES = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'slider'];
  const CONTROLS = `input, textarea, button, a, ${ROLES.map((role) => `[role=${role}]`)}`;

  const faults = [];
  const nameOf = (node) => (node.ariaLabel ?? node.textContent).replace(/\p{Co}/gu, '').trim();
  const report = (fault, node) =>
    faults.push(`${fault}: ${node.dataset.testid ?? ''} "${nameOf(node).slice(0, 40)}"`);
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const shown = [...document.body.querySelectorAll('*')].filter(
    (node) => node.checkVisibility() && !node.closest('[aria-hidden=true], #announcer, svg'),
  );

  function checkControl(node) {
    const { cursor, display } = getComputedStyle(node);
    // A gap inside a line of text is as small as its words. Its tab does the same job.
    if (display === 'inline' && node.closest('[data-testid^=gap-]')) return;
    if (node.matches(CONTROLS)) {
      const { width, height } = node.getBoundingClientRect();
      if (Math.min(width, height) < TARGET - 0.5) report(`target of ${width}×${height}`, node);
      if (!nameOf(node)) report('no name', node);
    } else if (cursor === 'pointer' && !node.closest(CONTROLS)) report('no role', node);
  }

  function checkPane(node) {
    const { overflowX, overflowY } = getComputedStyle(node);
    const cramped = node.scrollHeight > node.clientHeight + 1 && node.clientHeight < LEAST_PANE;
    if (scrolls(overflowY) && cramped) report(`pane of only ${node.clientHeight}`, node);
    const wide = node.scrollWidth > node.clientWidth + 1;
    if (wide && scrolls(overflowY) && !scrolls(overflowX)) report('overflows sideways', node);
  }

  /** Text must lie within every box around it, up to one that scrolls that way. */
  function checkFit(text) {
    const range = document.createRange();
    const lines = [];
    for (const { 0: word, index } of text.data.matchAll(/[^\s\-–—/]+/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const parts = [...range.getClientRects()];
      if (parts.length > 1 && /\p{L}/u.test(word)) report(`"${word}" breaks`, text.parentElement);
      lines.push(...parts);
    }
    let [across, down] = [true, true];
    for (let box = text.parentElement; box && (across || down); box = box.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(box);
      across &&= !scrolls(overflowX);
      down &&= !scrolls(overflowY);
      if (display === 'inline' || display === 'contents') continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      // A font's own box is a little taller than its line.
      const outside = (line) =>
        (across && (line.left < left - 1 || line.right > right + 1)) ||
        (down && (line.top < top - line.height / 5 || line.bottom > bottom + line.height / 5));
      if (lines.some(outside)) return report('does not fit', text.parentElement);
    }
  }

  function routeOf(node) {
    const own = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (let fiber = own; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.route) return fiber.memoizedProps.route.name;
    }
  }

  for (const node of shown) {
    checkControl(node);
    checkPane(node);
    if (node.matches('textarea')) continue;
    for (const child of node.childNodes) if (child.nodeType === Node.TEXT_NODE) checkFit(child);
  }
  const headings = shown.filter((node) => node.role === 'heading');
  return { route: headings.map(routeOf).find(Boolean), faults };
}

/** The route on show, and all that would hinder a pupil there. */
export async function inspect(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
  const { route, faults } = await page.evaluate(measure);
  return { route, faults: [...serious, ...new Set(faults)] };
}
