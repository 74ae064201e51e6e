import { act, render, renderHook, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { useDevicePlace } from "../src/location/device-place";
import { RouteMap } from "../src/ui/schedules/RouteMap";

const mockExtra = { hasGoogleMapsKey: false };
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return { extra: mockExtra };
    },
  },
}));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Circle: "Circle" }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const position = { coords: { latitude: 52.63412, longitude: -1.13159 } };
const never = () => new Promise(() => {});

async function locate({ granted = true, fix = async () => position, geocode = async () => [] }) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(fix);
  jest.mocked(Location.reverseGeocodeAsync).mockImplementation(geocode);
  const { result } = renderHook(() => useDevicePlace("GB"));
  await act(() => Promise.all([result.current.onLocate(), jest.advanceTimersByTimeAsync(60_000)]));
  return result.current;
}

describe("Use my location", () => {
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());

  test("sends only the first part of the phone's postcode", async () => {
    const geocode = async () => [{ isoCountryCode: "GB", postalCode: "LE1 5WW", city: "Leicester" }];
    expect((await locate({ geocode })).place).toEqual({ postcode: "LE1", city: "Leicester" });
  });

  test.each([
    ["the geocoder fails", () => Promise.reject(new Error("No geocoder"))],
    ["the postcode is another country's", async () => [{ isoCountryCode: "IE", postalCode: "W12" }]],
  ])("sends a rough position when %s", async (_case, geocode) => {
    expect((await locate({ geocode })).place).toEqual({ latitude: 52.63, longitude: -1.13 });
  });

  test("gives no place when denied, or when no position ever comes", async () => {
    expect(await locate({ granted: false })).toMatchObject({ locating: "denied", place: null });
    expect(await locate({ fix: never })).toMatchObject({ locating: "failed", place: null });
  });
});

test("the map draws each route's area, and on Android only with a key", () => {
  const routes = [
    { id: "1", mapArea: { ...position.coords, radiusKm: 40 }, matches: true },
    { id: "2", mapArea: null, matches: false },
  ];
  const radii = () => {
    render(<RouteMap routes={routes} />);
    return screen.UNSAFE_queryAllByType("Circle").map((circle) => circle.props.radius);
  };
  expect(radii()).toEqual(Platform.OS === "ios" ? [40_000] : []);
  mockExtra.hasGoogleMapsKey = true;
  expect(radii()).toEqual([40_000]);
});
