import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { useApi } from "./support/api";

const api = useApi();

// Kept apart from the routes' own declarations, so that a change to either shows here.
const WHO_MAY = {
  "anyone customer staff agent": `
    GET /, GET /health, GET /openapi.json, GET /t/:token, GET /t/:token/stream,
    POST /auth/signup, POST /auth/signin, POST /auth/refresh, POST /auth/signout, POST /auth/reset-password`,
  "customer staff agent": `
    GET /me, PATCH /me, POST /me/password, POST /me/deletion-request, GET /office, GET /routes, GET /price-rules`,
  "customer staff": `
    GET /shipments, GET /shipments/:id, GET /shipments/stream, POST /shipments/:id/cancel,
    GET /quotes, GET /quotes/:id, GET /files/:fileKey`,
  "staff agent": `GET /shipments/lookup, POST /shipments/:id/handover`,
  customer: `
    GET /recipients, POST /recipients, PATCH /recipients/:id, DELETE /recipients/:id,
    POST /shipments, POST /shipments/price, POST /shipments/:id/links, DELETE /shipments/:id/links/:linkId,
    POST /uploads, PUT /shipments/:id/payment-proof, POST /quotes, POST /assistant, GET /assistant/messages`,
  staff: `
    GET /users, POST /users, PATCH /users/:id, POST /users/:id/reset-code, POST /users/:id/erase, GET /deletion-requests,
    PUT /office, POST /routes, PATCH /routes/:id, PUT /price-rules, GET /dashboard, GET /shipments/attention,
    POST /shipments/:id/confirm, POST /shipments/:id/reject, POST /shipments/:id/stage, POST /shipments/bulk-stage,
    POST /shipments/:id/collection-date, PATCH /shipments/:id/recipients/:recipientId, PUT /shipments/:id/window,
    POST /shipments/:id/seals, POST /shipments/:id/seals/:sealId/void, POST /shipments/:id/notices, POST /notices/:id/withdraw,
    GET /containers, GET /containers/:id, POST /containers, PATCH /containers/:id, PUT /containers/:id/window,
    POST /containers/:id/shipments, DELETE /containers/:id/shipments/:shipmentId, POST /containers/:id/notices,
    GET /payment-proofs, POST /shipments/:id/payment-proof/approve, POST /shipments/:id/payment-proof/reject,
    POST /quotes/:id/answer, POST /quotes/:id/decline`,
};

function servedRoutes(): string[] {
  const layers = api.app.getHttpAdapter().getInstance().router.stack;
  return layers.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map((method) => `${method.toUpperCase()} ${route.path}`),
  );
}

function listedFor(route: string) {
  return Object.keys(WHO_MAY).find((who) => WHO_MAY[who].trim().split(/,\s+/).includes(route));
}

test("every route lets in those who may, and refuses the rest with 401 or 403", async () => {
  const callers = {
    anyone: undefined,
    customer: await api.customer(),
    staff: await api.staff(),
    agent: await api.agent(),
  };
  expect(servedRoutes()).toContain("GET /me");
  for (const route of servedRoutes()) {
    const [method, path] = route.replace(/:\w+/g, randomUUID()).split(" ");
    const admitted = [];
    for (const [who, user] of Object.entries(callers)) {
      const headers = user && { authorization: `Bearer ${user.token()}` };
      const reply = await fetch(api.url + path, { method, headers, redirect: "manual" });
      await reply.body?.cancel();
      expect.soft(reply.status, `${route} as ${who}`).toBeLessThan(500);
      if (reply.status !== (user ? 403 : 401)) admitted.push(who);
    }
    expect.soft(admitted.join(" "), route).toBe(listedFor(route));
  }
});

test("the OpenAPI document describes every route", async () => {
  const { paths } = (await api.anyone.get("/openapi.json").expect(200)).body;
  for (const route of servedRoutes().filter((served) => served !== "GET /")) {
    const [method, path] = route.replace(/:(\w+)/g, "{$1}").split(" ");
    expect.soft(paths[path]?.[method.toLowerCase()], route).toBeDefined();
  }
});
