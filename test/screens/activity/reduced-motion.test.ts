import { screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";
import { createHiredRequest } from "@/test/fixtures/activity";
import { renderOffers, renderRequest } from "@/test/support/render-request";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

describe.each([
  { isMotionReduced: false, pulseCount: 2, isAnimated: true },
  { isMotionReduced: true, pulseCount: 0, isAnimated: false },
])("with reduced motion = $isMotionReduced", ({ isMotionReduced, pulseCount, isAnimated }) => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced));

  it(`draws ${pulseCount} pulse rings during the search`, async () => {
    await renderOffers([]);

    expect(screen.queryAllByTestId("search-pulse", { includeHiddenElements: true })).toHaveLength(
      pulseCount,
    );
  });

  it(`gives the truck marker isAnimated = ${isAnimated}`, async () => {
    await renderRequest(createHiredRequest("en_route"));

    expect(screen.getByTestId("marker-truck")).toHaveProp("isAnimated", isAnimated);
  });
});
