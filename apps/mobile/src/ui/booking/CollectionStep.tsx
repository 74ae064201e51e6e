import type { Office } from "@ips/shared/contracts/office";
import { showDay } from "@ips/shared/date-wording";
import { NO_ROUTE_MESSAGE } from "@ips/shared/rules";
import type { ReactElement } from "react";
import { bookableDays, chosenRoute } from "../../booking/draft";
import type { Problems } from "../../booking/steps";
import { Callout } from "../Callout";
import { DayCalendar } from "../form/DayInput";
import { Input } from "../form/Input";
import { Column, Row } from "../Layout";
import { type Loadable, Loaded } from "../Loaded";
import { Text } from "../Text";
import { QuoteInstead } from "./QuoteInstead";
import type { StepProps } from "./step-props";

const daysNamed = 3;

interface CollectionStepProps extends StepProps {
  /** Null until a whole postcode has been typed. */
  routes: Loadable<unknown> | null;
  problems: Problems;
  office: Loadable<Office>;
  onGetQuote: () => void;
}

function Dates({ draft, facts, office, onChange, onGetQuote }: CollectionStepProps): ReactElement {
  const { covering = [], quoted } = facts;
  const days = bookableDays(covering);
  if (days.length === 0) {
    if (quoted)
      return (
        <Callout message="No published date suits this postcode. The office will agree one with you when it confirms." />
      );
    const message =
      covering.length > 0
        ? "Your route has no dates to book yet – request a quote or contact us"
        : NO_ROUTE_MESSAGE;
    return <QuoteInstead message={message} officePhone={office.data?.phone} onGetQuote={onGetQuote} />;
  }
  const route = chosenRoute(draft, covering);
  const day = draft.collectionDate;
  return (
    <>
      {day && route && <Callout kind="success" message={`${showDay(day)} · ${route.name}`} />}
      {day && !route && (
        <Callout message={`${showDay(day)} cannot be booked for this postcode. Choose another date.`} />
      )}
      {!route && <Text tone="secondary">{`Next: ${days.slice(0, daysNamed).map(showDay).join(", ")}`}</Text>}
      <DayCalendar
        key={days.join()}
        allowedDays={days}
        selected={day && route ? [day] : []}
        onPick={(collectionDate) => onChange({ collectionDate })}
      />
    </>
  );
}

export function CollectionStep(props: CollectionStepProps): ReactElement {
  const { draft, facts, routes, problems, onChange } = props;
  return (
    <>
      <Input
        label="Street address"
        kind="name"
        autoComplete="street-address"
        value={draft.street}
        error={problems.street}
        onChange={(street) => onChange({ street })}
      />
      <Row align="flex-start">
        <Column grow>
          <Input
            label="Town or city"
            kind="name"
            value={draft.town}
            onChange={(town) => onChange({ town })}
          />
        </Column>
        <Column grow>
          <Input
            label={facts.country === "IE" ? "Eircode" : "Postcode"}
            kind="code"
            autoComplete="postal-code"
            maxLength={20}
            value={draft.postcode}
            error={problems.postcode}
            onChange={(postcode) => onChange({ postcode })}
          />
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="strong">Collection date</Text>
        {routes ? (
          <Loaded query={routes}>{() => <Dates {...props} />}</Loaded>
        ) : (
          <Text tone="secondary">The dates appear once the address is complete.</Text>
        )}
      </Column>
    </>
  );
}
