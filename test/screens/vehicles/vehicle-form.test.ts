import { screen } from "@testing-library/react-native";
import { CAR } from "@/test/fixtures/request";
import { DRIVER } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { type ApiStub, createErrorReply, createPage, NETWORK_ERROR } from "@/test/support/fake-api";
import { renderApp } from "@/test/support/render-app";
import { pressAndSettle } from "@/test/support/request-flow";
import { fillVehicleForm } from "@/test/support/vehicle-actions";

function openForm(reply: ApiStub = CAR) {
  return renderApp({
    user: DRIVER,
    api: { "GET /vehicles": createPage([]), "POST /vehicles": reply },
    open: { name: "AddVehicle" },
  });
}

async function reopenForm() {
  await press("Vehicles", "tab");
  await press("Add vehicle");
}

it("sends the year as a number and the plate normalized", async () => {
  const { api } = await openForm();
  await fillVehicleForm({ Plate: "abc-1234" });

  await pressAndSettle("Save vehicle");

  expect(api.listCalls("POST /vehicles")).toMatchObject([
    { body: { year: 2021, plate: "ABC1234" } },
  ]);
});

it("saves a machine with no plate", async () => {
  const { api } = await openForm();
  await fillVehicleForm({ Plate: "" });
  await press("Machine", "radio");

  await pressAndSettle("Save vehicle");

  expect(api.listCalls("POST /vehicles")).toMatchObject([
    { body: { class: "machine", plate: null } },
  ]);
});

it("marks all five empty fields at once", async () => {
  await openForm();

  await pressAndSettle("Save vehicle");

  expect(screen.getAllByText("Fill in this field.")).toHaveLength(5);
});

it("removes the missing plate's error when the class becomes machine", async () => {
  await openForm();
  await fillVehicleForm({ Plate: "" });
  await pressAndSettle("Save vehicle");

  await pressAndSettle("Machine", "radio");

  expect(screen.queryByText("Fill in this field.")).not.toBeOnTheScreen();
});

it("shows a field error from the server", async () => {
  await openForm(createErrorReply("invalid_input", { year: "invalid_year" }));
  await fillVehicleForm();

  await pressAndSettle("Save vehicle");

  expect(screen.getByText("Enter a valid year, such as 2019.")).toBeOnTheScreen();
});

it.each([
  ["Year", { inputMode: "numeric" }],
  ["Plate", { autoCapitalize: "characters", autoCorrect: false }],
])("gives %s its keyboard", async (label, expectedProps) => {
  await openForm();

  expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
});

it("keeps its draft after a failed save and a restart", async () => {
  const { restart } = await openForm(NETWORK_ERROR);
  await fillVehicleForm();
  await pressAndSettle("Save vehicle");

  await restart();
  await reopenForm();

  expect(screen.getByLabelText("Model")).toHaveDisplayValue("Argo");
});

it("starts empty after a save", async () => {
  await openForm();
  await fillVehicleForm();
  await pressAndSettle("Save vehicle");

  await reopenForm();

  expect(screen.getByLabelText("Model")).toHaveDisplayValue("");
});
