import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Picker from "expo-image-picker";
import FileSources from "../src/ui/files/FileSources";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({}));

test("a denied camera leads to the gallery", async () => {
  const photo = { uri: "file:///sample.jpg", width: 800, height: 600, mimeType: "image/jpeg" };
  jest.mocked(Picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValue({ assets: [photo] });
  const onPicked = jest.fn();
  render(<FileSources sources={["camera", "gallery"]} most={1} onPicked={onPicked} />);
  fireEvent.press(screen.getByRole("button", { name: "Take a photo" }));
  await screen.findByText(/Choose from your gallery instead/);
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.queryByRole("button", { name: "Take a photo" })).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Choose from gallery" }));
  await screen.findByRole("button", { name: "Choose from gallery", busy: false });
  expect(onPicked).toHaveBeenCalledWith([photo.uri]);
});
