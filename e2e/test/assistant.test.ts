import { button, field } from "./support/booking";
import { heading } from "./support/door";
import { expect, test } from "./support/fixtures";
import { openOffice } from "./support/office";
import { expectUsable } from "./support/usable";

const answers = (page) => page.getByRole("group", { name: "Assistant", exact: true });

async function ask(page, question: string) {
  await field(page, "Your question").fill(question);
  await button(page, "Send").click();
}

test("acceptance 12: assistant scope", async ({ server, open }) => {
  const others = await (await openOffice(server)).shipmentAt(await server.customer(), "on_the_water");
  const page = await open(await server.customer(), "/assistant");
  await expect(heading(page, "Ask a question")).toBeVisible();
  await expectUsable(page);
  await ask(page, `Where is ${others.number}?`);
  await expect(answers(page)).toHaveText(
    "I can only tell you about your own shipments, and that number is not one of them.",
  );
});

test("the assistant keeps a question that failed, keeps its history, and opens a cited shipment", async ({
  server,
  open,
}) => {
  const owner = await server.customer();
  const { number } = await (await openOffice(server)).shipmentAt(owner, "on_the_water");
  const page = await open(owner, "/assistant");
  await page.route("**/assistant", (route) =>
    route.request().method() === "POST" ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await ask(page, "how much are 2 durms");
  await expect(page.getByText("Assistant unavailable, try later")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Send").click();
  await expect(answers(page)).toContainText("£190.00");
  await expect(field(page, "Your question")).toHaveValue("");
  await ask(page, "What are your prices?");
  await expect(answers(page)).toHaveCount(2);
  await ask(page, "where is my shipment");
  await expect(answers(page)).toHaveCount(3);
  await expect(button(page, `Open ${number}`)).toBeInViewport();
  await page.reload();
  await expect(button(page, `Open ${number}`)).toBeInViewport();
  await expectUsable(page);
  await button(page, `Open ${number}`).click();
  await expect(heading(page, number)).toBeVisible();
});
