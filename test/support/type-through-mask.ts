/** Returns a masked field's text after `text` is typed into it one key at a time. */
export function typeThroughMask(text: string, mask: (text: string) => string) {
  return [...text].reduce((fieldText, key) => mask(fieldText + key), "");
}
