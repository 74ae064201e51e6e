import { showDayAndYear } from "@ips/shared/date-wording";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { lazy, type ReactElement, Suspense } from "react";
import { SkeletonCards } from "../Skeleton";
import type { InputProps } from "./Labelled";
import type { MonthGridProps } from "./MonthGrid";
import { Picker } from "./Picker";

const MonthGrid = lazy(() => import("./MonthGrid"));

/** A month to pick days from. Its code is fetched when it is first shown. */
export function DayCalendar(props: MonthGridProps): ReactElement {
  return (
    <Suspense fallback={<SkeletonCards count={2} />}>
      <MonthGrid {...props} />
    </Suspense>
  );
}

export type DayInputProps = InputProps<string | null | undefined, string> &
  Omit<MonthGridProps, "selected" | "onPick">;

export function DayInput({ value, onChange, label, hint, error, ...limits }: DayInputProps): ReactElement {
  const shown = value ? showDayAndYear(value) : undefined;
  return (
    <Picker
      label={label}
      hint={hint}
      error={error}
      shown={shown}
      placeholder="Choose a date"
      icon={CalendarDays}
    >
      {(close) => (
        <DayCalendar
          {...limits}
          selected={value ? [value] : []}
          onPick={(day) => {
            onChange(day);
            close();
          }}
        />
      )}
    </Picker>
  );
}
