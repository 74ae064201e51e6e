import { type ReactElement, useEffect, useState } from "react";
import { Input } from "./Input";

const pauseMs = 250;

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  /** Called with the trimmed text once typing pauses. Must keep its identity, as a state setter does. */
  onSearch: (text: string) => void;
}

export function SearchBox({ onSearch, ...rest }: SearchBoxProps): ReactElement {
  const [text, setText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), pauseMs);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return <Input kind="search" maxLength={100} value={text} onChange={setText} {...rest} />;
}
