import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { type ChoiceProps, RadioList } from "./Choice";
import { Picker } from "./Picker";

interface SelectProps<Value> extends Omit<ChoiceProps<Value>, "segmented"> {
  placeholder?: string;
}

export function Select<Value>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange, placeholder = "Choose", ...labels } = props;
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <Picker {...labels} shown={shown} placeholder={placeholder} icon={ChevronDown}>
      {(close) => (
        <RadioList
          {...props}
          onChange={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
      )}
    </Picker>
  );
}
