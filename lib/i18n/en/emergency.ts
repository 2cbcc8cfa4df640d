import type { emergency as source } from "../pt-br/emergency";

export const emergency: typeof source = {
  title: "Emergency",
  call: "Call {{phone}}, {{title}}",
  services: {
    police: {
      title: "Police",
      purpose: "Robbery, threats or danger",
    },
    federalHighwayPolice: {
      title: "Federal highway police",
      purpose: "Incidents on BR highways",
    },
    ambulance: {
      title: "Ambulance (SAMU)",
      purpose: "Injury or sudden illness",
    },
    fireBrigade: {
      title: "Fire brigade",
      purpose: "Fire, leaks or rescue",
    },
    stateHighwayPolice: {
      title: "State highway police",
      purpose: "Incidents on state highways",
    },
  },
  adviceTitle: "Wait safely",
  advice: {
    signal: "Turn on the hazard lights and set the triangle at least 30 m behind the vehicle.",
    leaveRoad: "Get out on the side away from traffic and wait well off the road.",
    checkPlate: "Check the plate of whoever comes to help.",
  },
  tollHighways:
    "Toll highways usually tow you to a safe point for free. Their number is on the road signs and on your toll receipt.",
  position: "Your location: {{coordinates}}",
  positionUnknown: "No location. Mention a landmark.",
  sms: {
    sendPosition: "Text my location",
    sendWithoutPosition: "Text for help",
    body: "I need help, my vehicle has broken down. I'm at {{coordinates}} https://maps.google.com/?q={{coordinates}}",
    bodyWithoutPosition: "I need help, my vehicle has broken down. I'm near: ",
    noApp: "This phone has no SMS app. Copy the message and send it another way:",
  },
};
