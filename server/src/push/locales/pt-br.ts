export const PT_BR_PUSH_TEXTS = {
  incoming_request: { title: "Novo pedido perto de você", body: "Responda em até 1 minuto." },
  instant_quote_sent: { title: "Oferta automática enviada", body: "Toque para ver ou retirar." },
  first_offer: { title: "Chegou a primeira oferta", body: "Toque para ver e contratar." },
  hired: { title: "Sua oferta foi aceita", body: "Toque para ver o endereço." },
  status_changed: {
    searching: { title: "O profissional cancelou", body: "Já estamos procurando outro para você." },
    en_route: { title: "Socorro a caminho", body: "Acompanhe o profissional no mapa." },
    arrived: { title: "O profissional chegou", body: "Confira a placa antes de se aproximar." },
    in_service: { title: "Serviço iniciado", body: "O preço combinado não muda." },
    completed: { title: "Serviço concluído", body: "Conte como foi o atendimento." },
    expired: { title: "A busca terminou", body: "Tente de novo ou amplie a busca." },
  },
  cancelled: {
    driver: { title: "Serviço cancelado", body: "O motorista cancelou o pedido." },
    professional: { title: "Serviço cancelado", body: "O profissional encerrou o atendimento." },
    reviewer: { title: "Serviço encerrado", body: "A equipe Pisca encerrou o atendimento." },
  },
  review_decision: {
    approved: { title: "Cadastro aprovado", body: "Confira seus preços e fique online." },
    rejected: { title: "Cadastro não aprovado", body: "Veja o motivo, corrija e envie de novo." },
    suspended: { title: "Conta suspensa", body: "Abra o Pisca para ver o motivo." },
    reinstated: { title: "Conta reativada", body: "Você já pode voltar a usar o Pisca." },
  },
  report_outcome: { title: "Analisamos seu relato", body: "Toque para ver a resposta." },
};

export type PushTexts = typeof PT_BR_PUSH_TEXTS;
