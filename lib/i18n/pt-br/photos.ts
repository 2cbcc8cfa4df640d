export const photos = {
  add: "Adicionar foto",
  addTo: "Adicionar foto: {{label}}",
  open: "Ampliar: {{label}}",
  replace: "Trocar: {{label}}",
  remove: "Remover: {{label}}",
  camera: "Tirar foto",
  gallery: "Escolher da galeria",
  queued: "Na fila",
  uploading: "Enviando {{percent}}%",
  uploaded: "Enviada",
  failed: "Não enviada",
  retry: "Reenviar foto",
  pickFailures: {
    denied: "Sem acesso à câmera. Toque em Tirar foto e permita, ou escolha da galeria.",
    blocked:
      "A câmera está bloqueada para o Pisca. Libere nas configurações ou escolha da galeria.",
    failed: "Não foi possível abrir a foto. Tente de novo ou escolha outra.",
  },
  close: "Fechar foto",
  previous: "Foto anterior",
  next: "Próxima foto",
  zoomHint: "Toque duas vezes ou afaste os dedos para ampliar",
};
