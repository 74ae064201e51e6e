import { dayOf } from "@ips/shared/date-wording";
import { color, radius, touch } from "@ips/shared/tokens";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { IconButton } from "../Button";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { Touch } from "../Touch";

export interface MonthGridProps {
  selected: readonly string[];
  onPick: (day: string) => void;
  /** The only days that can be picked, in order. */
  allowedDays?: readonly string[];
  minDay?: string;
  maxDay?: string;
}

const weekdays = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** The library's own header is a slider that a keyboard cannot work. */
const WeekdayNames = (): ReactElement => (
  <Row gap="none" aria-hidden>
    {weekdays.map((name) => (
      <Text key={name} variant="caption" tone="secondary" center style={styles.weekday}>
        {name.charAt(0)}
      </Text>
    ))}
  </Row>
);

export default function MonthGrid({
  selected,
  onPick,
  allowedDays,
  minDay,
  maxDay,
}: MonthGridProps): ReactElement {
  const [month, setMonth] = useState(() => {
    const first = selected.at(-1) ?? allowedDays?.[0];
    return first ? parseISO(first) : new Date();
  });
  const drawDay = ({ date }: { date?: { dateString: string; day: number } }): ReactElement | null => {
    if (!date) return null;
    const day = date.dateString;
    const chosen = selected.includes(day);
    const open = (allowedDays?.includes(day) ?? true) && day >= (minDay ?? day) && day <= (maxDay ?? day);
    return (
      <Touch
        role="checkbox"
        aria-checked={chosen}
        aria-label={format(parseISO(day), "EEEE d MMMM yyyy")}
        disabled={!open}
        onPress={() => onPick(day)}
        style={[styles.day, open && allowedDays && styles.offered, chosen && styles.chosen]}
      >
        <Text variant={open ? "strong" : "body"} tone={chosen ? "inverse" : "default"} tabular>
          {date.day}
        </Text>
      </Touch>
    );
  };
  return (
    <Column gap="xs">
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="control" aria-live="polite">
          {format(month, "MMMM yyyy")}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => setMonth(addMonths(month, 1))} />
      </Row>
      <Calendar
        initialDate={dayOf(month)}
        firstDay={1}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={drawDay}
        theme={theme}
        style={styles.calendar}
      />
    </Column>
  );
}

const theme = { weekVerticalMargin: 1 };

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1 },
  day: {
    width: "100%",
    maxWidth: touch.least,
    height: touch.least,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  offered: { backgroundColor: color.greenTint },
  chosen: { backgroundColor: color.greenButton },
});
