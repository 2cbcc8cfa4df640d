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
      message: "Libere o acesso nos ajustes do celular.",
    },
    approximate: {
      title: "Localização aproximada",
      message: "Ative a localização precisa nos ajustes.",
    },
    servicesDisabled: {
      title: "GPS desligado",
      message: "Ligue a localização do celular.",
    },
  },
  noFix: {
    title: "Sem sinal de GPS",
    message: "Túneis e garagens bloqueiam o sinal. Ele costuma voltar a céu aberto.",
  },
  locating: "Buscando sua localização…",
};
