export const request = {
  tab: "Pedir",
  home: {
    greeting: "Olá, {{name}}",
    availability: "Socorro 24 horas, todos os dias",
    question: "O que aconteceu?",
    fixedPrice: "Preço fechado antes de contratar.",
    directPayment: "Você paga direto ao profissional.",
    noVehicle: "Nenhum veículo salvo",
    activeRequest: "Seu pedido está em andamento",
    viewOffers: "Ver ofertas",
    trackRequest: "Acompanhar",
  },
  serviceHints: {
    tow: "Leve o veículo à oficina ou para a sua casa",
    tire: "Troca pelo estepe",
    jump: "Partida auxiliar",
    fuel: "Combustível até você",
    locksmith: "Abertura do veículo",
  },
  draft: {
    title: "Pedido em rascunho",
    description: "{{service}} · guardamos o que você preencheu",
    resume: "Continuar pedido",
    discard: "Descartar",
  },
  steps: {
    vehicle: {
      label: "Veículo",
      title: "Qual é o veículo?",
    },
    pickup: {
      label: "Local",
      title: "Onde está o veículo?",
    },
    dropoff: {
      label: "Destino",
      title: "Para onde levar?",
    },
    details: {
      label: "Detalhes",
      title: "Confira e envie",
    },
  },
  addVehicle: "Adicionar outro veículo",
  pickup: {
    locate: "Usar minha localização",
    searchInstead: "Você também pode buscar o endereço.",
    covered: "Área atendida",
    notCoveredHint:
      "Confira se o pino está no lugar certo. Se houver risco, toque no telefone de emergência, no alto da tela.",
    confirm: "Confirmar local",
  },
  dropoff: {
    chooseOnMap: "Escolher no mapa",
    recent: "Destinos recentes",
    movePin: "Toque no mapa ou arraste o pino até o destino.",
    confirm: "Confirmar destino",
  },
  details: {
    changeVehicle: "Trocar veículo",
    rollsQuestion: "As rodas giram livremente?",
    rolls: "Sim, giram",
    doesNotRoll: "Não giram",
    wheelQuestion: "Qual pneu furou?",
    answerMissing: "Falta responder a uma pergunta.",
    notes: "Observações (opcional)",
    notesHint: "Só o profissional contratado vê.",
    notesExamples: {
      tow: "Ex.: garagem com altura de 2,20 m",
      tire: "Ex.: a roda tem parafuso antifurto",
      jump: "Ex.: estou no 2º subsolo, vaga 14",
      fuel: "Ex.: gasolina, etanol ou diesel",
      locksmith: "Ex.: a chave ficou no porta-malas",
    },
    send: "Enviar pedido",
  },
};
