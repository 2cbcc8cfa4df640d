export const pricing = {
  title: "Preços",
  setPrice: "Definir preço",
  noPrice: "Sem preço, sem pedidos",
  heavySummary: "+ {{amount}} para pesados",
  fixedPrice: {
    title: "O preço é fechado",
    message:
      "Calculamos cada oferta com estes valores e arredondamos para o real mais próximo. Depois de enviada, ela não muda.",
  },
  done: "Concluir",
  baseFee: "Taxa de saída",
  perKm: "Valor por km",
  heavySurcharge: "Adicional para pesados",
  heavySurchargeHint: "Opcional. Vale para caminhão, ônibus e máquina.",
  example: {
    title: "Exemplo: o motorista paga",
    incomplete: "Preencha os valores abaixo",
    heavyVehicle: "Com veículo pesado",
  },
  saved: "Preços salvos",
  removal: {
    action: "Remover preço",
    title: "Remover este preço?",
    message: "Você deixa de receber pedidos deste serviço até definir outro preço.",
    confirm: "Sim, remover",
  },
};
