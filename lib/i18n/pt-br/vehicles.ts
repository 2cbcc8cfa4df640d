export const vehicles = {
  wheelPositions: {
    front_left: "Dianteiro esquerdo",
    front_right: "Dianteiro direito",
    rear_left: "Traseiro esquerdo",
    rear_right: "Traseiro direito",
    front: "Dianteiro",
    rear: "Traseiro",
  },
};
