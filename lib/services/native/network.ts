import { addEventListener, configure } from "@react-native-community/netinfo";
import type { NetworkService } from "../services";

export function createNativeNetwork(): NetworkService {
  // NetInfo's reachability check calls a Google host; the API's own timeout serves that purpose.
  configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which must not block a call.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
