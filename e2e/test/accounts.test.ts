import { desk, expect, test } from "./support/fixtures";
import { newEmail, password } from "./support/server";
import { expectUsable } from "./support/usable";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const button = (page, name) => page.getByRole("button", { name, exact: true });
const heading = (page, name) => page.getByRole("heading", { name, exact: true });

async function signIn(page, email, typedPassword = password) {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(typedPassword);
  await field(page, "Password").press("Enter");
}

test("sign-up names each fault, keeps what was typed, and takes details as people type them", async ({
  page,
  server,
}) => {
  const taken = await server.customer();
  await page.goto("/");
  await expect(heading(page, "Sign in")).toBeVisible();
  await expectUsable(page);
  await button(page, "Create an account").click();
  await button(page, "Sign up").click();
  await expect(page.getByText("Enter a name.")).toBeVisible();
  await expect(field(page, "Full name")).toBeFocused();
  await expectUsable(page);

  await field(page, "Full name").fill(" Sample Sender ");
  await field(page, "Phone").fill("085 012 3456");
  await page.getByRole("radio", { name: "Ireland" }).press("Space");
  await field(page, "Eircode").fill("d08x1y2");
  await field(page, "Email").fill(taken.email.toUpperCase());
  await field(page, "Password").fill(password);
  await button(page, "Sign up").click();
  await expect(field(page, "Email")).toHaveAccessibleDescription(/already/);
  await expect(field(page, "Eircode")).toHaveValue("d08x1y2");

  await field(page, "Email").fill(newEmail("sender"));
  await button(page, "Sign up").click();
  await page.getByRole("link", { name: "Profile" }).click();
  await expect(page.getByText("D08 X1Y2")).toBeVisible();
  await expect(page.getByText("Ireland · prices in EUR")).toBeVisible();
});

test("a link opened before sign-in is followed after it, but not for the next person", async ({
  page,
  server,
}) => {
  const [sender, agent] = [await server.customer(), await server.agent()];
  await page.goto("/app/profile?from=link");
  await signIn(page, sender.email, "not the password");
  await expect(page.getByRole("alert")).toContainText("do not match");
  await signIn(page, sender.email);
  await expect(heading(page, "Profile")).toBeVisible();
  await expect(page).toHaveURL(/\/app\/profile\?from=link$/);

  await button(page, "Sign out").click();
  await signIn(page, agent.email);
  await expect(page).toHaveURL(/\/app\/agent$/);
});

test("another role's screen leads home, and an unknown address says so", async ({ open, server }) => {
  const page = await open(await server.agent(), "/office/team");
  await expect(page).toHaveURL(/\/app\/agent$/);
  await page.goto("/app/no-such-screen");
  await expect(heading(page, "Page not found")).toBeVisible();
  await expectUsable(page);
  await button(page, "Go to Home").click();
  await expect(page).toHaveURL(/\/app\/agent$/);
});

test("a customer edits their details, changes their password and asks for deletion", async ({
  open,
  server,
}) => {
  const sender = await server.customer();
  const page = await open(sender, "/profile");
  await expect(heading(page, "Profile")).toBeVisible();
  await expectUsable(page);

  await button(page, "Edit details").click();
  await field(page, "Postcode").fill("nowhere");
  await button(page, "Save details").click();
  await expect(field(page, "Postcode")).toHaveAccessibleDescription(/^Enter /);
  await expectUsable(page);
  await field(page, "Postcode").fill("m11ae");
  await button(page, "Save details").click();
  await expect(page.getByText("Leicester, M1 1AE")).toBeVisible();

  await button(page, "Request data deletion").click();
  await button(page, "Request deletion").click();
  await expect(page.getByText(/Deletion requested on/)).toBeVisible();
  expect((await sender.get("/me")).deletionRequestedAt).not.toBeNull();

  await button(page, "Change password").click();
  await field(page, "Current password").fill("not the password");
  await field(page, "New password").fill("another password");
  await button(page, "Save password").click();
  await expect(page.getByText("That is not your current password.")).toBeVisible();
  await field(page, "Current password").fill(password);
  await button(page, "Save password").click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await button(page, "Sign out").click();
  await signIn(page, sender.email, "another password");
  await expect(page.getByRole("link", { name: "Home" })).toBeVisible();
});

test("staff add an agent, and disabling the account signs the agent out", async ({ open, page, server }) => {
  const office = await open(await server.staff(), "/office/profile");
  await button(office, "More").click();
  await office.getByRole("link", { name: "Team" }).click();
  await button(office, "Add a colleague").click();
  const email = newEmail("agent");
  await field(office, "Full name").fill("Sample Driver");
  await field(office, "Phone").fill("07400 123458");
  await field(office, "Email").fill(email);
  await field(office, "First password").fill(password);
  await button(office, "Add").click();
  const card = office.getByRole("group", { name: email });
  await expect(card).toContainText("Field agent");
  await expectUsable(office);

  await page.goto("/app/agent/profile");
  await signIn(page, email);
  await expect(heading(page, "Profile")).toBeVisible();
  await button(card, "Disable").click();
  await button(office, "Disable account").click();
  await expect(card).toContainText("Disabled");
  await page.reload();
  await signIn(page, email);
  await expect(page.getByRole("alert")).toContainText("disabled");
});

test("a forgotten password is reset with a code from the office", async ({ open, page, server }) => {
  const sender = await server.customer();
  const office = await open(await server.staff(), "/office/team", desk);
  await office.getByLabel("Find anyone").fill(sender.email);
  await button(office.getByRole("group", { name: sender.email }), "Reset password").click();
  await button(office, "Issue a code").click();
  const code = await office.getByTestId("reset-code").innerText();
  await expectUsable(office);

  await page.goto("/app/sign-in");
  await button(page, "Forgot your password?").click();
  await field(page, "Reset code").fill(code.toLowerCase());
  await field(page, "Email").fill(sender.email);
  await field(page, "New password").fill("another password");
  await expectUsable(page);
  await button(page, "Save and sign in").click();
  await expect(page.getByRole("link", { name: "Home" })).toBeVisible();
});
