import type { ImagePickerService } from "@/lib/services/image-picker";
import type { KeyValueStorage, SharingService } from "@/lib/services/services";
import { showBanner } from "./banner";

/** sessionStorage belongs to one tab, so two tabs can be signed in as two users. */
export const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const fileInputImagePicker: ImagePickerService = {
  pickImage: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), {
        type: "file",
        accept: "image/*",
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(
          file ? { status: "picked", uri: URL.createObjectURL(file) } : { status: "cancelled" },
        );
      };
      input.click();
    }),
  deleteImage: (uri) => URL.revokeObjectURL(uri),
  createFormDataPart: async (uri) => (await fetch(uri)).blob(),
};

export const browserSharing: SharingService = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => showBanner(`Share: ${text}`),
  async shareJsonFile(fileName, content) {
    const href = URL.createObjectURL(new Blob([content]));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
};
