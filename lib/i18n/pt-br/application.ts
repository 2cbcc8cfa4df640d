export const application = {
  title: "Cadastro",
  statuses: {
    pending: "Em análise",
    approved: "Aprovado",
    rejected: "Recusado",
    suspended: "Suspenso",
  },
  notApplied: {
    title: "Trabalhe com o Pisca",
    message: "Sem mensalidade e sem comissão. Tenha em mãos a CNH, o CRLV e uma foto do caminhão.",
    action: "Fazer meu cadastro",
  },
  pending: {
    message: "Estamos conferindo seus documentos. Avisamos assim que terminar.",
    messageWithoutPrices: "Avisamos assim que terminar. Enquanto isso, deixe seus preços prontos.",
  },
  rejected: {
    title: "Cadastro recusado",
    reason: "Motivo: {{reason}}",
    action: "Corrigir e reenviar",
  },
  approved: {
    title: "Cadastro aprovado",
    message: "Só falta definir seus preços para receber pedidos.",
  },
  setPrices: "Definir preços",
  steps: {
    business: {
      label: "Dados",
      title: "Quem presta o serviço?",
      message: "O nome aparece nas suas ofertas. O documento, só para nossos analistas.",
    },
    truck: {
      label: "Caminhão",
      title: "Qual é o seu caminhão?",
      message: "O motorista reconhece você pelo tipo e pela placa.",
    },
    documents: {
      label: "Fotos",
      title: "Envie as fotos",
      message: "Só você e nossos analistas veem a CNH e o CRLV.",
    },
    services: {
      label: "Serviços",
      title: "O que você atende?",
      message: "Você só recebe pedidos do que marcar aqui.",
    },
    summary: {
      label: "Envio",
      title: "Confira e envie",
      message: "Os dados precisam bater com os documentos.",
    },
  },
  name: "Nome",
  legalName: "Nome ou razão social",
  taxId: "CPF ou CNPJ",
  baseCity: "Cidade-base",
  chooseCity: "Escolher cidade",
  searchCity: "Buscar cidade",
  searchCityHint: "Digite o nome da cidade de onde você costuma sair.",
  noCities: "Nenhuma cidade encontrada",
  checkSpelling: "Confira como o nome foi escrito.",
  cityNotCovered:
    "Ainda não atendemos esta cidade. Você pode se cadastrar, mas só recebe pedidos de cidades atendidas.",
  truckType: "Tipo de caminhão",
  truckPlate: "Placa",
  photoFields: {
    licence: { label: "CNH", hint: "Aberta, fora do plástico e sem reflexo" },
    vehicle_doc: { label: "Documento do veículo (CRLV)", hint: "Com a placa e o ano legíveis" },
    truck_photo: { label: "Fotos do caminhão", hint: "Até 4. Os motoristas veem estas fotos." },
  },
  photoLabels: { licence: "CNH", vehicleDocument: "CRLV", truck: "Caminhão {{number}}" },
  services: "Serviços",
  classes: "Veículos atendidos",
  edit: "Editar",
  editStep: "Editar: {{step}}",
  submit: "Enviar para análise",
  resubmit: "Reenviar para análise",
  submitted: "Cadastro enviado",
  saved: "Cadastro atualizado",
  reviewWarning: {
    notice: "Mudar nome, CPF ou CNPJ, caminhão ou fotos manda o cadastro de volta para análise.",
    title: "Voltar para análise?",
    message:
      "Você mudou dados que precisamos conferir. Até a nova aprovação, você fica offline e não recebe pedidos.",
    confirm: "Sim, enviar",
  },
};
