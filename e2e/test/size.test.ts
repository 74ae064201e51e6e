import { expect, test } from "./support/fixtures";

const budgetBytes = 500_000;

test("Home loads at most 500 kB of compressed script", async ({ open, server }) => {
  const page = await open(await server.customer());
  await expect(page.getByRole("heading", { name: "Your shipments" })).toBeVisible();
  await expect(page.getByText(/No shipments yet/)).toBeVisible();
  const sizes = await page.evaluate(() =>
    (performance.getEntriesByType("resource") as PerformanceResourceTiming[])
      .filter((entry) => entry.name.endsWith(".js"))
      .map((entry) => entry.encodedBodySize),
  );
  const bytes = sizes.reduce((sum, size) => sum + size, 0);
  console.log(`Home: ${Math.round(bytes / 1000)} kB of script in ${sizes.length} files`);
  expect(Math.min(...sizes)).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(budgetBytes);
});
