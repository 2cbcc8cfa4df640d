export type ImageSource = "camera" | "gallery";

export type ImagePickResult =
  { status: "picked"; uri: string } | { status: "cancelled" | "denied" | "blocked" };

export interface ImagePickerService {
  /** A picked image is a resized JPEG whose `uri` stays valid across a restart. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  deleteImage(uri: string): void;
  /** Returns the value to append to a FormData for the image at `uri`. */
  createFormDataPart(uri: string): Promise<Blob>;
}
