import type { Locale } from "../../core/validation/common-schemas";

const PT_BR_TEXTS = {
  languageName: "Português",
  linkPreview: "Acompanhe meu socorro no Pisca",
  connectionLost: "Sem conexão. Estas informações podem estar desatualizadas.",
  arrivesIn: "Chega em",
  towing: "O guincho está levando o veículo ao destino.",
  company: "Quem atende",
  plate: "Placa",
  positionUpdated: "Posição atualizada",
  openMap: "Ver posição no mapa",
  emergency: "Alguém em perigo?",
  callPolice: "Ligue 190",
  steps: {
    hired: "Contratado",
    en_route: "A caminho",
    arrived: "Chegou",
    in_service: "Em serviço",
    completed: "Concluído",
  },
  states: {
    searching: {
      title: "Procurando outro profissional",
      description: "O anterior cancelou. Esta página se atualiza sozinha.",
    },
    hired: {
      title: "Socorro contratado",
      description: "O profissional está se preparando para sair.",
    },
    en_route: {
      title: "Socorro a caminho",
      description: "O profissional está indo até o veículo.",
    },
    arrived: { title: "O socorro chegou", description: "O profissional está junto ao veículo." },
    in_service: {
      title: "Serviço em andamento",
      description: "O profissional está cuidando do veículo.",
    },
    completed: { title: "Serviço concluído", description: "A posição não é mais compartilhada." },
    cancelled: {
      title: "Serviço cancelado",
      description: "Fale com quem enviou este link para saber mais.",
    },
    expired: {
      title: "A busca terminou",
      description: "Ninguém foi contratado. Fale com quem enviou este link.",
    },
    unavailable: {
      title: "Link indisponível",
      description: "Ele foi desativado ou expirou. Peça um novo a quem o enviou.",
    },
  },
};

const EN_TEXTS: typeof PT_BR_TEXTS = {
  languageName: "English",
  linkPreview: "Follow my roadside help on Pisca",
  connectionLost: "You're offline. This information may be out of date.",
  arrivesIn: "Arrives in",
  towing: "The truck is taking the vehicle to the drop-off.",
  company: "Who is helping",
  plate: "Plate",
  positionUpdated: "Position updated",
  openMap: "See position on the map",
  emergency: "Someone in danger?",
  callPolice: "Call 190",
  steps: {
    hired: "Hired",
    en_route: "En route",
    arrived: "Arrived",
    in_service: "Started",
    completed: "Completed",
  },
  states: {
    searching: {
      title: "Finding another professional",
      description: "The previous one cancelled. This page updates by itself.",
    },
    hired: { title: "Help is hired", description: "The professional is getting ready to leave." },
    en_route: {
      title: "Help is on the way",
      description: "The professional is driving to the vehicle.",
    },
    arrived: { title: "Help has arrived", description: "The professional is at the vehicle." },
    in_service: {
      title: "Work in progress",
      description: "The professional is taking care of the vehicle.",
    },
    completed: { title: "Job completed", description: "The position is no longer shared." },
    cancelled: {
      title: "Job cancelled",
      description: "Ask the person who sent this link what happened.",
    },
    expired: {
      title: "The search has ended",
      description: "Nobody was hired. Talk to the person who sent this link.",
    },
    unavailable: {
      title: "Link unavailable",
      description: "It was turned off or has expired. Ask its sender for a new one.",
    },
  },
};

export const PAGE_TEXTS: Record<Locale, typeof PT_BR_TEXTS> = {
  "pt-BR": PT_BR_TEXTS,
  en: EN_TEXTS,
};
