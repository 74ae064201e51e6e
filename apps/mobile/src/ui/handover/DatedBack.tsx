import { dayOf } from "@ips/shared/date-wording";
import { type ReactElement, useState } from "react";
import type { Entries } from "../../handover/visit";
import { Checkbox } from "../form/Checkbox";
import { DayInput } from "../form/DayInput";
import { Input } from "../form/Input";

interface DatedBackProps {
  value: Entries["earlier"];
  error: string | undefined;
  onChange: (earlier: Entries["earlier"]) => void;
}

export function DatedBack({ value, error, onChange }: DatedBackProps): ReactElement {
  const [today] = useState(() => dayOf(new Date()));
  return (
    <>
      <Checkbox
        label="It happened earlier"
        value={value !== null}
        onChange={(earlier) => onChange(earlier ? { day: today, time: "" } : null)}
      />
      {value && (
        <>
          <DayInput
            label="Day"
            maxDay={today}
            value={value.day}
            onChange={(day) => onChange({ ...value, day })}
          />
          <Input
            label="Time"
            hint="By your own clock, like 14:30."
            value={value.time}
            error={error}
            onChange={(time) => onChange({ ...value, time })}
          />
        </>
      )}
    </>
  );
}
