export const profile = {
  title: "Perfil",
  unpricedServices_one: "{{count}} serviço sem preço",
  unpricedServices_other: "{{count}} serviços sem preço",
  application: "Cadastro e documentos",
  earnings: "Histórico e ganhos",
  ratings: "Avaliações recebidas",
  saved: "Alterações salvas",
  preview: {
    title: "O que o motorista vê",
    notVisibleYet: "Os motoristas só veem seu perfil depois da aprovação do cadastro.",
  },
  payment: {
    title: "Formas de pagamento",
    introduction: "O motorista paga direto a você. O Pisca não fica com nada.",
    cash: "Sempre aceito",
    card: "Débito e crédito, na sua maquininha",
    pix: "Aceito quando você informa a chave",
    pixKey: "Chave Pix",
    pixKeyHint:
      "Aleatória, e-mail, celular ou CNPJ; CPF não. Só quem contratar você vê a chave, durante o serviço.",
  },
  instantQuotes: {
    title: "Oferta automática",
    on: "Ativada",
    off: "Desativada",
    switchLabel: "Ofertar sem tocar",
    description: "Enviamos seu preço na hora, enquanto você dirige",
    maxPickup: "Distância máxima até o veículo",
    maxTow: "Distância máxima de reboque",
    limitHint: "De 1 a {{maxKm}} km. Se passar, perguntamos antes.",
    withdrawal: {
      title: "Você fica sabendo",
      description: "Avisamos a cada oferta, e dá para retirar antes da contratação.",
    },
    lockedWheels: {
      title: "Rodas travadas",
      description: "Se o veículo não roda, sempre perguntamos antes.",
    },
  },
};
