import * as ImagePicker from "expo-image-picker";
import { nativeImagePicker } from "@/lib/services/native/image-picker";

const mockResize = jest.fn();
const mockDelete = jest.fn();
const mockSave = jest.fn(async () => ({ uri: "cache/converted.jpg" }));

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({ resize: mockResize, renderAsync: async () => ({ saveAsync: mockSave }) }),
  },
}));
jest.mock("@/lib/services/native/user-files", () => ({
  openUserFileDirectory: () => "user-files",
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({
    uri,
    exists: !uri.includes("missing"),
    delete: () => mockDelete(uri),
    async move(directory: string) {
      this.uri = this.uri.replace("cache", directory);
    },
  })),
}));

const picker = jest.mocked(ImagePicker);

function pickFromGallery(width = 4032, height = 3024) {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "cache/original.heic", width, height }],
  });
  return nativeImagePicker.pickImage("gallery");
}

beforeEach(() => jest.clearAllMocks());

it("converts the image to JPEG", async () => {
  await pickFromGallery();

  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

it("moves the image out of the cache", async () => {
  expect(await pickFromGallery()).toEqual({ status: "picked", uri: "user-files/converted.jpg" });
});

it.each([
  [4032, 3024, [{ width: 1600 }]],
  [3024, 4032, [{ height: 1600 }]],
  [800, 600, []],
])("resizes %i × %i with %j", async (width, height, expectedSizes) => {
  await pickFromGallery(width, height);

  expect(mockResize.mock.calls.flat()).toEqual(expectedSizes);
});

it("reports a cancelled picker", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickImage("gallery")).toEqual({ status: "cancelled" });
});

it.each([
  [true, "denied"],
  [false, "blocked"],
])("reports a refused camera with canAskAgain %s as %s", async (canAskAgain, expectedStatus) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await nativeImagePicker.pickImage("camera")).toEqual({ status: expectedStatus });
});

it("deletes an image", () => {
  nativeImagePicker.deleteImage("user-files/converted.jpg");

  expect(mockDelete).toHaveBeenCalledWith("user-files/converted.jpg");
});

it("does not delete a missing image, which would throw", () => {
  nativeImagePicker.deleteImage("user-files/missing.jpg");

  expect(mockDelete).not.toHaveBeenCalled();
});
