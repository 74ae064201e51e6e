import type { Page } from "@playwright/test";

/** Doubles every font size and line height, as a phone's setting does. Gives the way back. */
function doubleText() {
  const elements = [...document.body.querySelectorAll<HTMLElement>("*")].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const own = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    return { element, fontSize, lineHeight, own };
  });
  for (const { element, fontSize, lineHeight } of elements) {
    element.style.fontSize = `calc(${fontSize} * 2)`;
    if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * 2)`;
  }
  return () => elements.forEach(({ element, own }) => Object.assign(element.style, own));
}

/** Text that leaves one of its boxes, or is squeezed until a short word breaks. It skips text that is cut or hidden on purpose. */
function misfits() {
  const found = new Set<string>();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const holder = node.parentElement!;
    if (!holder.checkVisibility({ opacityProperty: true })) continue;
    const { textOverflow, clipPath } = getComputedStyle(holder);
    if (textOverflow === "ellipsis" || clipPath !== "none") continue;
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-/–]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (word.length < 10 && range.getClientRects().length > 1) found.add(`Broken: ${word}`);
      const text = range.getBoundingClientRect();
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { display, overflowX, overflowY, position } = getComputedStyle(box);
        if (position === "fixed" || overflowX === "auto") break;
        const { left, right, top, bottom, width } = box.getBoundingClientRect();
        if (width === 1) break;
        if (display === "contents" || display === "inline") continue;
        const sideways = text.left < left - 2 || text.right > right + 2;
        const upOrDown = overflowY !== "auto" && (text.top < top - 4 || text.bottom > bottom + 4);
        if (sideways || upOrDown) found.add(`Outside its box: ${node.data.slice(0, 60)}`);
        if (overflowY !== "auto") continue;
        if (box.scrollHeight > box.clientHeight && box.clientHeight < 150) found.add("No room to scroll");
        break;
      }
    }
  }
  return [...found];
}

/** What does not fit in the window as it is, with text at 100% and at 200%. */
export async function textThatMisfits(page: Page) {
  const atNormalSize = await page.evaluate(misfits);
  const undo = await page.evaluateHandle(doubleText);
  const atDoubleSize = await page.evaluate(misfits);
  await undo.evaluate((restore) => restore());
  return [...atNormalSize, ...atDoubleSize.map((misfit) => `At 200%: ${misfit}`)];
}
