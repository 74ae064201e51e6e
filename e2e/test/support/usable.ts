import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** The text of whatever reaches past the window's edge, other than inside a strip that scrolls sideways. */
function overflowing() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.body.querySelectorAll("*")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    })
    .map((element) => `${element.tagName} ${element.textContent?.slice(0, 60)}`);
}

/** At 320 px, which is also a 640 px window at 200%: nothing overflows, and axe finds nothing serious. */
export async function expectUsable(page: Page) {
  const original = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => page.evaluate(overflowing)).toEqual([]);
  await page.setViewportSize(original);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200))}`)).toEqual(
    [],
  );
}
