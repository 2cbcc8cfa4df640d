import { shareAsync } from "expo-sharing";
import { nativeSharing } from "@/lib/services/native/sharing";

const mockContentByUri = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@/lib/services/native/user-files", () => ({
  openUserFileDirectory: () => "user-files",
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((...segments) => {
    const uri = segments.join("/");
    return {
      uri,
      create: jest.fn(),
      write: (content: string) => mockContentByUri.set(uri, content),
    };
  }),
}));

it("shares a file that holds the content", async () => {
  await nativeSharing.shareJsonFile("pisca.json", '{"name":"Marina"}');

  const [sharedUri] = jest.mocked(shareAsync).mock.calls[0];
  expect(mockContentByUri.get(sharedUri)).toBe('{"name":"Marina"}');
});
