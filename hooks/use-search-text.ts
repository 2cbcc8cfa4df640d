import { useState } from "react";
import { useDebounce } from "use-debounce";

export const SEARCH_DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

interface SearchText {
  searchText: string;
  /** Spread into a SearchField. */
  fieldProps: { value: string; maxLength: number; onChangeText(text: string): void };
}

/** Returns the trimmed `text` once typing pauses. */
export function useDebouncedText(text: string): string {
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return debouncedText;
}

export function useSearchText(): SearchText {
  const [value, setValue] = useState("");
  const searchText = useDebouncedText(value);
  return { searchText, fieldProps: { value, maxLength: MAX_QUERY_LENGTH, onChangeText: setValue } };
}
