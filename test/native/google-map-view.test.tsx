import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { type MapViewProps, MARKER_ANIMATION_MS } from "@/lib/services/map-view";
import { GoogleMapView } from "@/lib/services/native/google-map-view";

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
}));

const START = { lat: -23, lng: -46 };
const END = { lat: -24, lng: -46 };
const MARKER = {
  id: "truck",
  coordinates: START,
  accessibilityLabel: "Truck",
  view: <View />,
  anchor: { x: 0.5, y: 0.5 },
  isAnimated: true,
};
const PROPS: MapViewProps = {
  colorScheme: "dark",
  focus: [START],
  focusPadding: { top: 40, right: 40, bottom: 40, left: 40 },
  bottomInset: 0,
  markers: [MARKER],
  circles: [],
  isInteractive: true,
};

function renderMap(overrides: Partial<MapViewProps> = {}, height = 400) {
  const fitToCoordinates = jest.fn();
  render(<GoogleMapView {...PROPS} {...overrides} />, {
    createNodeMock: () => ({ fitToCoordinates }),
  });
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height } } });
  fireEvent(screen.UNSAFE_getByType("MapView"), "mapReady");
  return { fitToCoordinates };
}

function getProps(type: string) {
  return screen.UNSAFE_getByType(type).props;
}

beforeEach(() => jest.useFakeTimers());

it("uses Google's map", () => {
  renderMap();

  expect(getProps("MapView").provider).toBe("google");
});

it.each([
  [400, 1],
  [60, 0],
])("at a height of %i fits the camera %i times", (height, expectedCount) => {
  const { fitToCoordinates } = renderMap({}, height);

  expect(fitToCoordinates).toHaveBeenCalledTimes(expectedCount);
});

it.each([true, false])("dashes a route exactly when isEstimated is %s", (isEstimated) => {
  renderMap({ route: { geometry: [START, END], isEstimated } });

  expect(getProps("Polyline").lineDashPattern !== undefined).toBe(isEstimated);
});

it("moves an animated marker through the points between two pings", () => {
  renderMap();

  screen.rerender(<GoogleMapView {...PROPS} markers={[{ ...MARKER, coordinates: END }]} />);
  act(() => jest.advanceTimersByTime(MARKER_ANIMATION_MS / 2));

  expect(getProps("Marker").coordinate.latitude).toBeCloseTo(-23.5, 1);
});

it("stops tracking a marker's view once it is drawn", () => {
  renderMap();

  act(() => jest.advanceTimersByTime(2000));

  expect(getProps("Marker").tracksViewChanges).toBe(false);
});

it("reports where a pin was dropped", () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ ...MARKER, onDragEnd }] });

  fireEvent(screen.UNSAFE_getByType("Marker"), "dragEnd", {
    nativeEvent: { coordinate: { latitude: -24, longitude: -46 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith(END);
});
