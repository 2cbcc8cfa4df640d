import { act, screen } from "@testing-library/react-native";
import type { PermissionStatus } from "@/lib/services/permission-status";
import { DRIVER, PROFESSIONAL } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { changeAppState, renderApp, settle } from "@/test/support/render-app";

function openNotifications(notificationPermission: PermissionStatus) {
  return renderApp({
    user: DRIVER,
    device: { notificationPermission },
    open: { name: "Notifications" },
  });
}

it("registers no push token without the permission", async () => {
  const { api } = await openNotifications("denied");

  expect(api.listCalls("PUT /me/push-token")).toEqual([]);
});

it.each(["undetermined", "denied"] as const)(
  "registers the push token once a %s permission is granted",
  async (permission) => {
    const { api } = await openNotifications(permission);

    await press("Turn on notifications");
    await settle();

    expect(api.listCalls("PUT /me/push-token")).toMatchObject([
      { body: { token: "fake-push-token" } },
    ]);
  },
);

it("opens Settings when the system no longer asks", async () => {
  const { device } = await openNotifications("blocked");

  await press("Open Settings");

  expect(device.hasOpenedSettings).toBe(true);
});

it("notices a permission granted in Settings", async () => {
  const { device } = await openNotifications("blocked");
  await changeAppState("background");
  device.state.setState({ notificationPermission: "granted" });

  await changeAppState("active");

  expect(await screen.findByText("Notifications are on")).toBeOnTheScreen();
});

it("opens the screen of a tapped push message", async () => {
  const { device } = await renderApp({ user: PROFESSIONAL, open: { name: "Account" } });

  await act(async () => device.tapNotification({ kind: "review_decision" }));

  expect(screen.getByRole("tab", { name: "Jobs" })).toBeSelected();
});
