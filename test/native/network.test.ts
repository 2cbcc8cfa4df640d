import { addEventListener } from "@react-native-community/netinfo";
import { createNativeNetwork } from "@/lib/services/native/network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isConnected %s as online %s", (isConnected, expected) => {
  jest.mocked(addEventListener).mockImplementation((reportState) => reportState({ isConnected }));
  const listener = jest.fn();

  createNativeNetwork().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
