import type { vehicles as source } from "../pt-br/vehicles";

export const vehicles: typeof source = {
  wheelPositions: {
    front_left: "Front left",
    front_right: "Front right",
    rear_left: "Rear left",
    rear_right: "Rear right",
    front: "Front",
    rear: "Rear",
  },
};
