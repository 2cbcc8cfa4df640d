import { act, screen } from "@testing-library/react-native";
import type { Coordinates } from "@/lib/api/generated";

type PinKind = "pickup" | "dropoff";

export async function tapMap(position: Coordinates) {
  const map = await screen.findByTestId("map");
  await act(async () => map.props.onPress(position));
}

export async function dragPin(kind: PinKind, position: Coordinates) {
  const marker = await screen.findByTestId(`marker-${kind}`);
  await act(async () => marker.props.onDragEnd(position));
}

export function getPinPosition(kind: PinKind): Coordinates {
  return screen.getByTestId(`marker-${kind}`).props.coordinates;
}
