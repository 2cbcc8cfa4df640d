import type { photos as source } from "../pt-br/photos";

export const photos: typeof source = {
  add: "Add photo",
  addTo: "Add photo: {{label}}",
  open: "Enlarge: {{label}}",
  replace: "Replace: {{label}}",
  remove: "Remove: {{label}}",
  camera: "Take a photo",
  gallery: "Choose from gallery",
  queued: "Waiting",
  uploading: "Uploading {{percent}}%",
  uploaded: "Uploaded",
  failed: "Not uploaded",
  retry: "Retry upload",
  pickFailures: {
    denied: "No camera access. Tap Take a photo and allow it, or choose from the gallery.",
    blocked: "The camera is blocked for Pisca. Allow it in Settings or choose from the gallery.",
    failed: "Couldn't open the photo. Try again or choose another.",
  },
  close: "Close photo",
  previous: "Previous photo",
  next: "Next photo",
  zoomHint: "Double-tap or pinch to zoom",
};
