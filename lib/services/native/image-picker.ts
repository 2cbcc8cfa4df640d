import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { ImagePickerService } from "../image-picker";
import { openUserFileDirectory } from "./user-files";

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** The iOS picker can return HEIC, which the server cannot decode, and a full photo is slow to upload. */
async function saveAsResizedJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  new File(uri).delete();

  const file = new File(jpeg.uri);
  await file.move(openUserFileDirectory());
  return file.uri;
}

export const nativeImagePicker: ImagePickerService = {
  async pickImage(source) {
    // The system's gallery picker needs no permission.
    if (source === "camera") {
      const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: canAskAgain ? "denied" : "blocked" };
    }
    const launchPicker =
      source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: "images" });
    return assets?.[0]
      ? { status: "picked", uri: await saveAsResizedJpeg(assets[0]) }
      : { status: "cancelled" };
  },

  deleteImage(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  // React Native's FormData streams a file from this descriptor, where the DOM types expect a Blob.
  createFormDataPart: async (uri) =>
    ({ uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob,
};
