import { type ReactElement, useEffect, useState } from "react";
import { Input } from "./Input";

const pauseMs = 250;

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  /** The search that is in force, where something else can change it, such as a link. */
  search?: string;
  /** Called with the trimmed text once typing pauses. Must keep its identity, as a state setter does. */
  onSearch: (text: string) => void;
}

export function SearchBox({ search = "", onSearch, ...rest }: SearchBoxProps): ReactElement {
  const [text, setText] = useState(search);
  const [sent, setSent] = useState(search);
  const [followed, setFollowed] = useState(search);
  if (search !== followed) {
    setFollowed(search);
    if (search !== sent) setText(search);
  }
  useEffect(() => {
    const timer = setTimeout(() => {
      setSent(text.trim());
      onSearch(text.trim());
    }, pauseMs);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return <Input kind="search" maxLength={100} value={text} onChange={setText} {...rest} />;
}
