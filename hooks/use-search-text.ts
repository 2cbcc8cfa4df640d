import { useState } from "react";
import { useDebounce } from "use-debounce";

const SEARCH_DEBOUNCE_MS = 300;
const MAX_QUERY_LENGTH = 100;

interface SearchText {
  /** The trimmed text, once typing pauses. */
  searchText: string;
  /** Spread into a SearchField. */
  fieldProps: { value: string; maxLength: number; onChangeText(text: string): void };
}

export function useSearchText(): SearchText {
  const [value, setValue] = useState("");
  const [searchText] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  return { searchText, fieldProps: { value, maxLength: MAX_QUERY_LENGTH, onChangeText: setValue } };
}
