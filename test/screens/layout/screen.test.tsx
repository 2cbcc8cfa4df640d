import "@/lib/i18n/i18n";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { ListScreen, Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderScreen(Component: typeof Screen) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Component footer={<Text>Send</Text>} />
    </SafeAreaInsetsContext>,
  );
}

it.each([Screen, ListScreen])("%p keeps its content inside the safe area", (Component) => {
  renderScreen(Component);

  expect(screen.root).toHaveStyle({ paddingTop: INSETS.top, paddingBottom: INSETS.bottom });
});

it("keeps the main action on top of the keyboard", () => {
  renderScreen(Screen);

  const stickyView = screen.root.find(
    ({ type, props }) => type === "View" && props.offset?.opened === INSETS.bottom,
  );

  expect(stickyView).toContainElement(screen.getByText("Send"));
});

it("scrolls a focused field clear of the main action", () => {
  renderScreen(Screen);

  fireEvent(screen.getByText("Send"), "layout", { nativeEvent: { layout: { height: 140 } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(140);
});
