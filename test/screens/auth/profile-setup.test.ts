import { screen } from "@testing-library/react-native";
import { NEW_USER, PROFESSIONAL } from "@/test/fixtures/users";
import { pasteText, press, typeText } from "@/test/support/actions";
import { type ApiStubs, NETWORK_ERROR } from "@/test/support/fake-api";
import { pressAndroidBack, renderApp, settle } from "@/test/support/render-app";

const SAVED_USER = { ...PROFESSIONAL, id: NEW_USER.id };

async function fillProfile(api: ApiStubs = {}, cpf = "52998224725") {
  const app = await renderApp({ user: NEW_USER, api: { "PUT /me/profile": SAVED_USER, ...api } });
  await press("Professional", "radio");
  await press("Continue");
  await pasteText("Full name", "Carlos Menezes");
  await typeText("CPF", cpf);
  return app;
}

it("saves the chosen role with the name and CPF", async () => {
  const { api } = await fillProfile();

  await press("Finish sign-up");
  await settle();

  expect(api.listCalls("PUT /me/profile")).toMatchObject([
    { body: { role: "professional", name: "Carlos Menezes", cpf: "52998224725" } },
  ]);
});

it("opens the role's tabs once the profile is saved", async () => {
  const { api } = await fillProfile();
  api.stub({ "GET /me": SAVED_USER });

  await press("Finish sign-up");

  expect(await screen.findByRole("tab", { name: "Jobs" })).toBeSelected();
});

it("rejects a CPF with a wrong check digit", async () => {
  await fillProfile({}, "52998224726");

  await press("Finish sign-up");

  expect(await screen.findByText("Invalid CPF. Check the 11 digits.")).toBeOnTheScreen();
});

it("keeps what was typed when the save fails", async () => {
  await fillProfile({ "PUT /me/profile": NETWORK_ERROR });

  await press("Finish sign-up");
  await screen.findByText(/^You're offline/);

  expect(screen.getByLabelText("CPF")).toHaveDisplayValue("529.982.247-25");
});

it("keeps the draft across a restart", async () => {
  const app = await fillProfile();

  await app.restart();
  await press("Continue");

  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Carlos Menezes");
});

it("keeps the chosen role across a restart", async () => {
  const app = await fillProfile();

  await app.restart();

  expect(screen.getByRole("radio", { name: "Professional" })).toBeChecked();
});

it("returns to the chosen role on Android Back", async () => {
  await fillProfile();

  await pressAndroidBack();

  expect(screen.getByRole("radio", { name: "Professional" })).toBeChecked();
});

it("shows the reason when the number inherits a suspension", async () => {
  await renderApp({ user: { ...NEW_USER, suspensionReason: "Fraud" } });

  expect(screen.getByText("Reason: Fraud")).toBeOnTheScreen();
});
