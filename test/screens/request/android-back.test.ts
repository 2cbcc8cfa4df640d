import { screen } from "@testing-library/react-native";
import { navigationRef } from "@/lib/navigation/navigation";
import { press } from "@/test/support/actions";
import { pressAndroidBack } from "@/test/support/render-app";
import { openDetailsStep, sendRequest } from "@/test/support/request-flow";

it.each([
  [1, "Where to?"],
  [2, "Where is the vehicle?"],
  [3, "Which vehicle?"],
  [4, "What happened?"],
])("goes back %i steps from a tow's details to %s", async (pressCount, title) => {
  await openDetailsStep("tow");

  for (let index = 0; index < pressCount; index++) await pressAndroidBack();

  expect(screen.getByText(title)).toBeOnTheScreen();
});

it("goes from a jump start's details to the pick-up", async () => {
  await openDetailsStep("jump");

  await pressAndroidBack();

  expect(screen.getByText("Where is the vehicle?")).toBeOnTheScreen();
});

it("returns to the details from a change of vehicle", async () => {
  await openDetailsStep("jump");
  await press("Change vehicle");

  await pressAndroidBack();

  expect(screen.getByText("Check and send")).toBeOnTheScreen();
});

it("does not enter the flow again after Send", async () => {
  const { api } = await openDetailsStep("jump");
  await sendRequest(api);

  await pressAndroidBack();

  expect(navigationRef.getCurrentRoute()?.name).toBe("Request");
});
