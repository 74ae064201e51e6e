import { expect, type Locator, type Page } from "@playwright/test";

/** Notes, from now on, each control that takes the focus and whether that shows. */
function watchFocus() {
  const within = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const pointed = (element: Element) => getComputedStyle(element).cursor === "pointer";
  const controls = [...within.querySelectorAll("*")].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest("[aria-disabled=true], :disabled") &&
      (element.matches("input, textarea") || (pointed(element) && !pointed(element.parentElement!))),
  );
  const name = (element: Element) => element.ariaLabel ?? element.textContent?.slice(0, 60);
  const unreached = new Set(controls);
  const faults = new Set<string>();
  const note = ({ target }: Event) => {
    const control = target as Element;
    const wasDue = unreached.delete(control);
    if (wasDue && getComputedStyle(control).outlineStyle === "none") faults.add(`No ring: ${name(control)}`);
  };
  document.addEventListener("keyup", note, true);
  return {
    count: controls.length,
    left: () => unreached.size,
    faults: () => [...faults, ...[...unreached].map((control) => `Not reached: ${name(control)}`)],
  };
}

/** Tabs round the top dialog, or else the screen, and names each control that was missed or showed no focus. */
export async function tabbingFaults(page: Page) {
  const watch = await page.evaluateHandle(watchFocus);
  // The browser's own stops, such as a scrolling area, come between the controls.
  let presses = (await watch.evaluate(({ count }) => count)) + 8;
  while (presses-- > 0 && (await watch.evaluate(({ left }) => left()))) await page.keyboard.press("Tab");
  return watch.evaluate(({ faults }) => faults());
}

/** Opens a dialog with Enter, and closes it with Escape. It must take the focus, and give it back. */
export async function withinDialog(opener: Locator, meanwhile: () => Promise<void>) {
  const page = opener.page();
  await opener.press("Enter");
  await expect(page.locator("[aria-modal=true]:focus-within")).toBeVisible();
  await meanwhile();
  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();
}
