import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "../services";
import { openUserFileDirectory } from "./user-files";

export const nativeSharing: SharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async shareJsonFile(fileName, content) {
    const file = new File(openUserFileDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
};
