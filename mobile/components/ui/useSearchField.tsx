import { LIMITS } from "@onceover/core";
import { useState } from "react";
import { useDebounce } from "use-debounce";
import { Field } from "./Field";

const TYPING_PAUSE_MS = 200;

/** A search box to render, and its text as of the last pause in typing. */
export function useSearchField(label: string, placeholder: string) {
  const [typed, setTyped] = useState("");
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const field = (
    <Field
      label={label}
      hidesLabel
      icon="search"
      placeholder={placeholder}
      maxLength={LIMITS.searchLength}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      value={typed}
      onChangeText={setTyped}
    />
  );
  return { q, field };
}
