import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/app';

/** Runs in the page. Text that is cut short, spills out of its box, or breaks inside a word. */
function findLayoutFaults() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const faults = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  while (texts.nextNode()) {
    const text = texts.currentNode;
    const holder = text.parentElement;
    if (!holder.checkVisibility() || holder.closest('[aria-hidden=true]')) continue;
    range.selectNode(text);
    const { left, right } = holder.getBoundingClientRect();

    const hidesOverflow = getComputedStyle(holder).overflow !== 'visible';
    const tooTall = hidesOverflow && holder.scrollHeight > holder.clientHeight + 4;
    if (tooTall || holder.scrollWidth > holder.clientWidth + 1) {
      faults.push(`cut short: ${text.data}`);
    }
    for (let box = holder.parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowX === 'auto') break;
      const edges = box.getBoundingClientRect();
      if (edges.width > 0 && (left < edges.left - 1 || right > edges.right + 1)) {
        faults.push(`overflows: ${text.data}`);
      }
    }
    // An amount counts as one word, with its sign and the fixed space before its currency.
    for (const word of text.data.matchAll(/[^ \n/\u00ad–-]+/g)) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const lines = new Set([...range.getClientRects()].map(({ bottom }) => Math.round(bottom)));
      if (lines.size > 1) faults.push(`broken across lines: ${word[0]}`);
    }
  }
  for (const field of root.querySelectorAll('input[inputmode=decimal]')) {
    if (field.scrollWidth > field.clientWidth + 1) faults.push(`digits hidden: ${field.value}`);
  }
  return [...new Set(faults)];
}

/** Runs in the page. What axe leaves out: sizes, roles on plain views, drawings and strikes. */
function findControlFaults(struckWord) {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (part) => part.checkVisibility() && !part.closest('[aria-hidden=true]'),
    );
  const nameOf = (part) => part.ariaLabel ?? part.innerText?.replace(/\p{Co}/gu, '').trim();
  const faults = [];

  for (const control of shown('[tabindex="0"], button, input, textarea')) {
    const isField = control.matches('input, textarea');
    if (!isField && getComputedStyle(control).overflowY === 'auto') continue;
    const { width, height } = (isField ? control.parentElement : control).getBoundingClientRect();
    const name = nameOf(control);
    if (!name) faults.push(`no name: ${control.outerHTML}`);
    if (!isField && !control.role) faults.push(`no role: ${name}`);
    if (Math.min(width, height) < 47.5) faults.push(`${width} by ${height} pt: ${name}`);
  }
  for (const drawing of shown('svg')) {
    if (!drawing.closest('[role=img][aria-label]')) faults.push('a drawing has no text equivalent');
  }
  for (const text of shown('[dir]')) {
    if (getComputedStyle(text).textDecorationLine !== 'line-through') continue;
    const entry = text.closest('[role=button], [data-testid^=entry]');
    if (!entry || !nameOf(entry).includes(struckWord))
      faults.push(`silent strike: ${nameOf(text)}`);
  }
  return faults;
}

export const layoutFaults = (page) => page.evaluate(findLayoutFaults);

export const controlFaults = (page) => page.evaluate(findControlFaults, 'Struck');

/** Every rule in the light theme, and in the dark the one that colours can break. */
export async function axeFaults(page) {
  // The default mode opens a second page for each run, which only pages with frames need.
  const axe = () =>
    new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const ground = page.locator('[role=main]:visible').last();
  const light = await axe().analyze();
  const lightGround = await ground.evaluate((part) => getComputedStyle(part).backgroundColor);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(ground).not.toHaveCSS('background-color', lightGround);
  const dark = await axe().withRules('color-contrast').analyze();
  await page.emulateMedia({ colorScheme: 'light' });

  return Object.entries({ light, dark }).flatMap(([theme, { violations }]) =>
    violations.map(({ id, nodes }) => `${id} (${theme}): ${nodes[0].html.slice(0, 200)}`),
  );
}
