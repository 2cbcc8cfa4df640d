import { fireEvent, screen, userEvent } from "@testing-library/react-native";

type Name = string | RegExp;

export async function press(name: Name, role: Parameters<typeof screen.findByRole>[0] = "button") {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces the field's text in one change, as pasting or autofill does. */
export async function pasteText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Appends `text` one key at a time. */
export async function typeText(label: Name, text: string) {
  await userEvent.type(await screen.findByLabelText(label), text);
}
