import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from "@playwright/test";
import { type Account, type Server, startServer } from "./server";

export const desk = { viewport: { width: 1280, height: 800 } };

const homes = { customer: "/", staff: "/office", agent: "/agent" };

interface Fixtures {
  /** A browser of this person's own, signed in, at a path of the app such as "/quotes". */
  open: (person: Account, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** A second server, for a test that needs an office which no other has touched. */
  emptyServer: Server;
}

async function provideServer(use: (server: Server) => Promise<void>) {
  const server = await startServer();
  await use(server);
  await server.close();
}

/** Every test also fails on an uncaught error in a page, or a request to another host. */
function watch(context: BrowserContext, origin: string, faults: string[]) {
  context.on("weberror", (event) => faults.push(String(event.error().stack)));
  context.on("request", (request) => {
    const url = request.url();
    if (url.startsWith("http") && new URL(url).origin !== origin) faults.push(`Request to ${url}`);
  });
}

export const test = base.extend<Fixtures, { server: Server }>({
  // Playwright reads a fixture's needs from its first parameter, which must therefore name one.
  server: [({ browserName: _name }, use) => provideServer(use), { scope: "worker", timeout: 120_000 }],
  emptyServer: ({ browserName: _name }, use) => provideServer(use),
  baseURL: ({ server }, use) => use(server.url),
  open: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (person, path = homes[person.role], options = {}) => {
      const { origin } = new URL(person.appUrl);
      const localStorage = [{ name: "session", value: JSON.stringify(await person.signIn()) }];
      const storageState = { cookies: [], origins: [{ origin, localStorage }] };
      const context = await browser.newContext({ baseURL: origin, storageState, ...options });
      contexts.push(context);
      watch(context, origin, faults);
      const page = await context.newPage();
      await page.goto(person.appUrl + path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };
