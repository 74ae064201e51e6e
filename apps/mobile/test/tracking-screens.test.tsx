import notifee from "@notifee/react-native";
import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { Slot } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Platform, Share } from "react-native";
import CustomerLayout from "../app/(customer)/_layout";
import HomeRoute from "../app/(customer)/index";
import ShipmentRoute from "../app/(customer)/shipments/[id]";
import { sessions } from "../src/auth/sessions";
import { pushGateway } from "../src/push/gateway";
import { queryClient } from "../src/query/client";
import { OfflineContext } from "../src/ui/Offline";
import { StageChip } from "../src/ui/tracking/StageChip";
import { SampleShipments, SampleStreams } from "./support/sample-server";

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("expo-secure-store", () => ({ setItemAsync: jest.fn(), deleteItemAsync: jest.fn() }));
jest.mock("../src/net/server-url", () => ({ serverUrl: "https://parcels.example" }));
// Each card draws one chip, so its calls count the cards that were drawn.
jest.mock("../src/ui/tracking/StageChip", () => ({
  StageChip: jest.fn(jest.requireActual("../src/ui/tracking/StageChip").StageChip),
}));

let server;
let streams;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const notified = () => notifee.displayNotification.mock.calls.map(([{ title }]) => title);

async function send(event, data, ms = 100) {
  streams.send(event, data);
  await pass(0);
  await pass(ms);
}

async function answer(url, { signal }) {
  const { pathname, searchParams } = new URL(url);
  if (pathname === "/shipments/stream") return streams.open(signal);
  const query = { cursor: searchParams.get("cursor"), limit: Number(searchParams.get("limit") ?? 50) };
  const bodies = { "/shipments": server.page(query), "/office": {} };
  const body = bodies[pathname] ?? server.detail(pathname.split("/")[2]);
  return { ok: true, status: 200, json: async () => body };
}

async function openApp(initialUrl = "/", offline = false) {
  const Root = () => (
    <QueryClientProvider client={queryClient}>
      <OfflineContext value={offline}>
        <Slot />
      </OfflineContext>
    </QueryClientProvider>
  );
  const routes = {
    _layout: Root,
    "(customer)/_layout": CustomerLayout,
    "(customer)/index": HomeRoute,
    "(customer)/shipments/[id]": ShipmentRoute,
  };
  renderRouter(routes, { initialUrl });
  await pass(0);
  await send("ready", {}, 4_000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  [server, streams] = [new SampleShipments(), new SampleStreams()];
  globalThis.fetch = answer;
  await sessions.save(null);
  queryClient.clear();
  await sessions.save({ accessToken: "token", profile: { id: "sender", role: "customer" } });
});

test("a new customer sees the empty state, and is not yet asked about notifications", async () => {
  await openApp();
  expect(screen.getByText("No shipments yet – Book or Get a quote")).toBeOnTheScreen();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test("among 500 shipments, one event redraws one card", async () => {
  for (let made = 0; made < 500; made++) server.book();
  await openApp();
  StageChip.mockClear();
  await send("shipment-updated", server.advance(server.all[1].id), 1_000);
  expect(screen.getByText("Booking confirmed")).toBeOnTheScreen();
  expect(StageChip).toHaveBeenCalledTimes(1);
});

test("the badge says Live only while the stream is up", async () => {
  await openApp();
  expect(screen.getByText("Live")).toBeOnTheScreen();
  await pass(36_000);
  expect(screen.getByText("Not live")).toBeOnTheScreen();
});

test("a change sent twice gives one notification, which opens its shipment", async () => {
  const { id } = server.book();
  await openApp();
  const event = server.notice(id, "Storm <b>& swell");
  await send("shipment-updated", event, 4_000);
  await send("shipment-updated", event, 4_000);
  expect(notified()).toEqual(["ZW-10000 · Delay"]);
  const [notification] = notifee.displayNotification.mock.calls[0];
  expect(notification.body).toBe(
    Platform.OS === "android" ? "Storm &lt;b>&amp; swell." : "Storm <b>& swell.",
  );
  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({ name: "Shipment updates" }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "ZW-10000 · Delay. Storm <b>& swell.",
  );

  const [onEvent] = notifee.onForegroundEvent.mock.calls[0];
  await act(() => onEvent({ type: 1, detail: { notification } }));
  expect(screen).toHavePathname(`/shipments/${id}`);
});

test("a message emitted through the gateway is shown once", async () => {
  await openApp();
  const message = { id: "one", shipmentId: "id", title: "Collected", body: "" };
  act(() => [message, message].forEach((copy) => pushGateway.emit(copy)));
  await pass(0);
  expect(notified()).toEqual(["Collected"]);
});

test("with notifications refused, the list is still live", async () => {
  notifee.requestPermission.mockRejectedValueOnce(new Error("Denied"));
  notifee.displayNotification.mockRejectedValueOnce(new Error("Denied"));
  const { id } = server.book();
  await openApp();
  await send("shipment-updated", server.advance(id), 4_000);
  await send("shipment-updated", server.advance(id));
  expect(screen.getByText("Collected")).toBeOnTheScreen();
});

test("after two stages pass in the background, list and detail are current, on one stream", async () => {
  const { id } = server.book();
  await openApp();
  fireEvent.press(screen.getByText(/ZW-10000/));
  act(() => focusManager.setFocused(false));
  expect(streams.current).toHaveLength(0);
  server.advance(id);
  server.advance(id);
  act(() => focusManager.setFocused(true));
  await pass(0);
  await send("ready", {}, 4_000);

  expect(streams.current).toHaveLength(1);
  expect(screen.getByLabelText(/^Current stage: Collected\. New/)).toBeOnTheScreen();
  expect(notified()).toEqual(["ZW-10000 · Booking confirmed", "ZW-10000 · Collected"]);
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(screen.getByRole("button", { name: /Collected/ })).toBeOnTheScreen();
});

test("codes are masked until tapped, and keep their zeros", async () => {
  const { id } = server.advance(server.book().id);
  await openApp(`/shipments/${id}`);
  expect(screen.getByLabelText("QR code")).toBeOnTheScreen();
  expect(screen.queryByText(/004217|918273/)).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Show delivery code for First recipient" }));
  expect(screen.getByText("004217")).toBeOnTheScreen();
  expect(screen.queryByText("918273")).toBeNull();
});

test("offline, Cancel is disabled with a message, and a link already made can still be shared", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openApp(`/shipments/${server.book().id}`, true);
  expect(screen.getByRole("button", { name: "Cancel booking" })).toBeDisabled();
  expect(screen.getAllByText(/This needs a connection/)).not.toEqual([]);
  fireEvent.press(screen.getByRole("button", { name: "Share with First recipient" }));
  fireEvent.press(screen.getByRole("button", { name: "Share message" }));
  await pass(0);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("https://parcels.example/t/sample"),
  });
});
