import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { sessions } from "../src/auth/sessions";
import { queryClient } from "../src/query/client";
import { useHandover } from "../src/query/handover";
import HandoverView from "../src/ui/handover/HandoverView";
import { OfflineContext } from "../src/ui/Offline";

jest.mock("expo-camera", () => ({
  CameraView: require("react-native").View,
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("../src/net/connection", () => ({ checkConnection() {} }));
jest.mock("../src/net/server-url", () => ({ serverUrl: "http://api.test" }));

const items = [{ itemType: "drum", quantity: 2 }];
const door = { lockedUntil: null, sealRequested: true, seals: [], collection: null, recipients: [] };
const sender = { name: "Sample Sender", phone: null, address: "1 Sample Street", postcode: "LE1 5WW", items };
const recipient = (recipientId, name) => ({
  recipientId,
  name,
  city: "Harare",
  addressLine: "2 Sample Road",
  items,
});
const doors = {
  "ZW-11111": { ...door, id: "one", number: "ZW-11111", due: "collection", collection: sender },
  "ZW-22222": {
    ...door,
    id: "two",
    number: "ZW-22222",
    due: "delivery",
    seals: ["AB-1", "AB-2"],
    recipients: [recipient("first", "First recipient"), recipient("second", "Second recipient")],
  },
  "ZW-33333": { ...door, id: "three", number: "ZW-33333", due: null, status: "on_the_water" },
};

let lookUps, handovers, replies;
const json = (status, body) => ({ ok: status < 300, status, json: async () => body });
const lost = () => Promise.reject(new TypeError("Network request failed"));

beforeEach(async () => {
  [lookUps, handovers, replies] = [[], [], []];
  await sessions.save({ accessToken: "token", refreshToken: "refresh", profile: { id: "agent" } });
  global.fetch = async (url, { method, headers, body }) => {
    if (method === "GET") {
      lookUps.push(url.split("?q=")[1]);
      return json(200, doors[lookUps.at(-1)] ?? doors["ZW-11111"]);
    }
    handovers.push({ id: url.split("/").at(-2), key: headers["Idempotency-Key"], ...JSON.parse(body) });
    return (replies.shift() ?? (() => json(200, { ok: true })))();
  };
});
beforeAll(() => queryClient.setMutationDefaults([], { gcTime: Infinity }));
afterEach(() => queryClient.clear());

function Handover({ q, inOffice = false }) {
  return <HandoverView {...useHandover(q)} prefill={q} inOffice={inOffice} officePhone="0116 496 0000" />;
}

const app = ({ offline = false, ...props } = {}) => (
  <QueryClientProvider client={queryClient}>
    <OfflineContext value={offline}>
      <Handover {...props} />
    </OfflineContext>
  </QueryClientProvider>
);

async function press(name, role = "button") {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
async function find(number) {
  await type("Shipment number", number);
  await press("Find shipment");
}

test("a QR code that the camera reports five times is looked up once", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  render(app());
  await press("Scan QR code");
  const { onBarcodeScanned } = (await screen.findByTestId("camera")).props;
  for (let report = 0; report < 5; report++) act(() => onBarcodeScanned({ data: "qr-token" }));
  await screen.findByText("Collection from Sample Sender");
  expect(lookUps).toEqual(["qr-token"]);
});

test("with the camera denied, the number can be typed", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  render(app());
  await press("Scan QR code");
  await screen.findByText("The camera is not available");
  await find("zw 1111");
  await screen.findByText("Enter the shipment number, like ZW-48213.");
  await find("zw 33333");
  await screen.findByText("No handover is due");
  expect(lookUps).toEqual(["ZW-33333"]);
});

test.each(["004217", " 004 217 ", "004-217", "ZW-11111: your code is 004217."])(
  "%j keeps its zeros, and a seal that was typed but not added goes too",
  async (pasted) => {
    render(app({ q: "ZW-11111" }));
    await type("Collection code", pasted);
    await type("Seal code", "ab-1, ab1; ab-2");
    await press("Add seal");
    await type("Seal code", "ab 3");
    await press("Confirm collection");
    await screen.findByText("Collection from Sample Sender is recorded, with 3 seals.");
    expect(handovers).toMatchObject([{ kind: "collection", code: "004217", seals: ["AB1", "AB-2", "AB3"] }]);
  },
);

test("a delivery asks who is receiving first, and lists the seals to check", async () => {
  render(app({ q: "ZW-22222" }));
  await screen.findByText("Who is receiving?");
  expect(screen.queryByLabelText("Delivery code")).toBeNull();
  await press(/Second recipient/, "radio");
  await screen.findByText("AB-1, AB-2");
  await type("Delivery code", "12345");
  await press("Confirm delivery");
  await screen.findByText("Enter all six digits.");
  await type("Delivery code", "123456");
  await press("Confirm delivery");
  await screen.findByText("Delivered");
  expect(handovers).toMatchObject([{ kind: "delivery", code: "123456", recipientId: "second" }]);
});

test("a wrong code shows the attempts left, and a lock shows until it ends", async () => {
  jest.useFakeTimers();
  const lockedUntil = new Date(Date.now() + 30 * 60_000).toISOString();
  replies.push(
    () => json(422, { code: "wrong_code", message: "That code is wrong. 1 attempt left." }),
    () => json(423, { code: "locked", message: "Locked.", lockedUntil }),
  );
  render(app({ q: "ZW-11111" }));
  await type("Seal code", "AB-1");
  for (const verdict of ["That code is wrong. 1 attempt left.", "Locked for 30 minutes"]) {
    await type("Collection code", "111111");
    await press("Confirm collection");
    await screen.findByText(verdict);
  }
  expect(handovers[0].key).not.toBe(handovers[1].key);
  expect(screen.queryByLabelText("Collection code")).toBeNull();
  act(() => jest.advanceTimersByTime(30 * 60_000));
  expect(screen.getByLabelText("Collection code").props.value).toBe("");
  expect(screen.getByLabelText("Seal code").props.value).toBe("AB-1");
  jest.useRealTimers();
});

test("a used seal is refused with the cause, and the code is kept", async () => {
  const message = "Seal AB-1 is already recorded.";
  replies.push(() => json(409, { code: "seal_used", message, fields: { seals: message } }));
  render(app({ q: "ZW-11111" }));
  await type("Collection code", "004217");
  await type("Seal code", "AB-1");
  await press("Confirm collection");
  await screen.findByText(message);
  expect(screen.getByLabelText("Collection code").props.value).toBe("004217");
});

test("a lost reply is retried after another door, with its own key, code and seals", async () => {
  replies.push(lost);
  render(app());
  await find("11111");
  await type("Collection code", "004217");
  await type("Seal code", "AB-1");
  await press("Confirm collection");
  await screen.findByRole("button", { name: "Phone the office" });
  await press("Back");

  await find("22222");
  await press(/First recipient/, "radio");
  expect(screen.getByLabelText("Delivery code").props.value).toBe("");
  await type("Delivery code", "123456");
  await press("Confirm delivery");
  await press("Next handover");
  expect(handovers).toHaveLength(2);

  await press("Retry");
  await screen.findByText("Collected");
  expect(handovers[2]).toEqual(handovers[0]);
  expect(handovers[1].key).not.toBe(handovers[0].key);
  await press("Next handover");
  expect(screen.queryByText(/Unfinished/)).toBeNull();
});

test("offline, the entries are kept and nothing is sent on reconnect", async () => {
  render(app({ q: "ZW-11111" }));
  await type("Collection code", "004217");
  screen.rerender(app({ q: "ZW-11111", offline: true }));
  await press("Confirm collection");
  await screen.findByRole("button", { name: "Phone the office" });
  await press("Back");
  screen.rerender(app({ q: "ZW-11111" }));
  await press("Open");
  expect((await screen.findByLabelText("Collection code")).props.value).toBe("004217");
  expect(handovers).toEqual([]);
});

test("staff can date a handover back", async () => {
  render(app({ q: "ZW-11111", inOffice: true }));
  await type("Collection code", "004217");
  await press("Earlier", "radio");
  await type("Time", "soon");
  await press("Confirm collection");
  await screen.findByText("Enter the time, like 14:30.");
  await type("Time", "0.05");
  await press("Confirm collection");
  await screen.findByText("Collected");
  expect(new Date(handovers[0].at).toTimeString()).toMatch(/^00:05/);
});
