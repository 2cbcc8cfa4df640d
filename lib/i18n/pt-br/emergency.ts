export const emergency = {
  title: "Emergência",
  call: "Ligar para {{phone}}, {{title}}",
  services: {
    police: {
      title: "Polícia Militar",
      purpose: "Assalto, ameaça ou perigo",
    },
    federalHighwayPolice: {
      title: "Polícia Rodoviária Federal",
      purpose: "Ocorrências em BRs",
    },
    ambulance: {
      title: "SAMU",
      purpose: "Feridos ou mal súbito",
    },
    fireBrigade: {
      title: "Bombeiros",
      purpose: "Fogo, vazamento ou resgate",
    },
    stateHighwayPolice: {
      title: "Polícia Rodoviária Estadual",
      purpose: "Ocorrências em vias estaduais",
    },
  },
  adviceTitle: "Espere em segurança",
  advice: {
    signal: "Ligue o pisca-alerta e ponha o triângulo a pelo menos 30 m do veículo.",
    leaveRoad: "Saia pelo lado oposto ao trânsito e espere longe da pista.",
    checkPlate: "Confira a placa de quem vier atender.",
  },
  tollHighways:
    "Em rodovia com pedágio, a concessionária costuma rebocar de graça até um ponto seguro. O telefone está nas placas.",
  position: "Sua localização: {{coordinates}}",
  positionUnknown: "Sem localização. Informe um ponto de referência.",
  sms: {
    sendPosition: "Enviar localização por SMS",
    sendWithoutPosition: "Pedir ajuda por SMS",
    body: "Preciso de ajuda, meu veículo parou. Estou em {{coordinates}} https://maps.google.com/?q={{coordinates}}",
    bodyWithoutPosition: "Preciso de ajuda, meu veículo parou. Estou perto de: ",
    noApp: "Não foi possível abrir o SMS. Copie a mensagem e envie por outro app:",
  },
};
