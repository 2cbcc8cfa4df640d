import { screen, waitFor } from "@testing-library/react-native";
import { pasteText, press } from "./actions";

export async function completeBusinessStep() {
  await pasteText("Company or person name", "Reboque Mooca Ltda.");
  await pasteText("CPF or CNPJ", "12.abc.345/01de-35");
  await press("Choose a city");
  await pasteText("Search for a city", "sao paulo");
  await press("São Paulo – SP");
  await press("Continue");
  await screen.findByText("What do you drive?");
}

export async function completeTruckStep() {
  await pasteText("Plate", "rmo-5c21");
  await press("Flatbed", "radio");
  await press("Continue");
}

export async function takePhoto(fieldLabel: string) {
  await press(`Add photo: ${fieldLabel}`);
  await press("Take a photo");
}

async function completePhotosStep() {
  await takePhoto("Driver licence");
  await takePhoto("Vehicle document (CRLV)");
  await takePhoto("Truck photos");
  await waitFor(() => expect(screen.getAllByText("Uploaded")).toHaveLength(3));
  await press("Continue");
}

/** Fills in a first application and stops at its summary. */
export async function completeApplicationSteps() {
  await completeBusinessStep();
  await completeTruckStep();
  await completePhotosStep();
  await press("Towing", "checkbox");
  await press("Car", "checkbox");
  await press("Continue");
  await screen.findByText("Check and submit");
}
