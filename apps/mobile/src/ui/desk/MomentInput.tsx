import { dayOf } from "@ips/shared/date-wording";
import { plusDays } from "@ips/shared/days";
import type { TypedMoment } from "@ips/shared/typed-time";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Choice } from "../form/Choice";
import { DayInput } from "../form/DayInput";
import { Input } from "../form/Input";
import type { InputProps } from "../form/Labelled";
import { Row } from "../Layout";
import { useNow } from "../use-now";

const times = [
  { value: false, label: "Just now" },
  { value: true, label: "Earlier" },
];

/** When something happened. News often reaches the office a day late, so Earlier starts at yesterday. */
export function MomentInput({
  value,
  onChange,
  error,
}: Omit<InputProps<TypedMoment | null>, "label">): ReactElement {
  const today = dayOf(useNow());
  const choose = (earlier: boolean): void =>
    onChange(earlier ? (value ?? { day: plusDays(today, -1), time: "12:00" }) : null);
  return (
    <>
      <Choice label="When it happened" segmented options={times} value={value !== null} onChange={choose} />
      {value && (
        <Row wrap gap="md" align="flex-start">
          <View style={styles.half}>
            <DayInput
              label="Day"
              maxDay={today}
              value={value.day}
              onChange={(day) => onChange({ ...value, day })}
            />
          </View>
          <View style={styles.half}>
            <Input
              label="Time"
              hint="By your own clock."
              maxLength={10}
              value={value.time}
              error={error}
              onChange={(time) => onChange({ ...value, time })}
            />
          </View>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 160 } });
