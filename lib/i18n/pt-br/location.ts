export const location = {
  allow: "Permitir localização",
  turnOn: "Ligar o GPS",
  access: {
    undetermined: {
      title: "Use sua localização",
      message: "O GPS mostra exatamente onde você está.",
    },
    denied: {
      title: "Localização não permitida",
      message: "O Pisca não consegue ver onde você está.",
    },
    blocked: {
      title: "Localização bloqueada",
      message: "Libere o acesso nas configurações do aparelho.",
    },
    approximate: {
      title: "Localização aproximada",
      message: "Ative a localização precisa nas configurações.",
    },
    servicesDisabled: {
      title: "GPS desligado",
      message: "Ligue a localização do aparelho.",
    },
  },
  noFix: {
    title: "Sem sinal de GPS",
    message: "Túneis e garagens bloqueiam o sinal. Ele costuma voltar a céu aberto.",
  },
  locating: "Buscando sua localização…",
  search: {
    label: "Buscar endereço ou rodovia",
    examplesTitle: "Como buscar",
    examples: {
      address: {
        label: "Rua e número",
        value: "Av. Paulista, 1000",
      },
      highway: {
        label: "Rodovia e km",
        value: "BR-116 km 230",
      },
      postcode: {
        label: "CEP",
        value: "01310-100",
      },
      coordinates: {
        label: "Link ou coordenadas",
        value: "-23.5614, -46.6559",
      },
    },
    unknownAddress: "Endereço não encontrado. Marque no mapa, em {{area}}",
    chooseOnMap: "Escolher no mapa",
    emptyTitle: "Nenhum lugar encontrado",
    emptyMessage: "Inclua o bairro ou a cidade e depois ajuste o pino no mapa.",
  },
  lookup: {
    lastResult: "Mostrando o resultado anterior",
    slow: "A conexão está lenta.",
  },
  unnamedPin: "Ponto no mapa",
  detailPlaceholder: "Opcional",
  detail: "Número, km ou referência",
  pinHint: "Para ajustar, toque no mapa ou arraste o pino.",
  approximatePin: {
    title: "Este ponto é aproximado",
    message: "Toque no lugar exato ou arraste o pino.",
    question: "O pino está no lugar certo?",
    consequence: "O profissional vai até o pino, e o preço fechado depende dele.",
    confirm: "Sim, é aqui",
    adjust: "Ajustar o pino",
  },
};
