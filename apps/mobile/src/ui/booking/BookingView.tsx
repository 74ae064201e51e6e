import type { Quote } from "@ips/shared/contracts/quotes";
import { showMoney } from "@ips/shared/money";
import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { STEPS } from "../../booking/steps";
import { type BookingCalls, type Priced, useStepper } from "../../booking/use-stepper";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Row } from "../Layout";
import type { Loadable } from "../Loaded";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { CollectionStep } from "./CollectionStep";
import { ItemsStep } from "./ItemsStep";
import { QuoteBanner } from "./QuoteBanner";
import { type RecipientChoices, RecipientsStep } from "./RecipientsStep";
import { ReviewStep } from "./ReviewStep";
import { SealsStep } from "./SealsStep";
import type { StepProps } from "./step-props";

interface BookingViewProps extends StepProps, BookingCalls, RecipientChoices {
  routes: Loadable<unknown> | null;
  quote: Quote | undefined;
  resumed: boolean;
  onDiscard: () => void;
  onGetQuote: () => void;
}

function useAndroidBack(back: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !back) return undefined;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        back();
        return true;
      });
      return () => listener.remove();
    }, [back]),
  );
}

function PriceChange({ pricing, earlierTotal }: Priced): ReactElement | null {
  if (!earlierTotal) return null;
  const now = showMoney(pricing.total, pricing.currency);
  return (
    <Callout
      title={`The price changed from ${earlierTotal} to ${now}`}
      message="Nothing has been booked. Submit again to accept it."
    />
  );
}

export function BookingView(props: BookingViewProps): ReactElement {
  const { draft, facts, quote, resumed, onDiscard, onGetQuote } = props;
  const { step, priced, problems, refusal, busy, forward, back } = useStepper(draft, facts, props);
  useAndroidBack(back);
  const marked = problems.street ?? problems.postcode;
  return (
    // The key starts each step at the top.
    <Screen
      key={step}
      title="New Booking"
      width="form"
      back={back ?? "/"}
      footer={
        <>
          {priced && <PriceChange {...priced} />}
          <Callout kind="error" message={refusal ?? (marked ? "Check the marked fields." : problems.step)} />
          <Button label={priced ? "Submit" : "Continue"} busy={busy} needsConnection onPress={forward} />
        </>
      }
    >
      <Row spread>
        <Text variant="heading">{step}</Text>
        <Text variant="caption" tone="secondary">{`Step ${STEPS.indexOf(step) + 1} of ${STEPS.length}`}</Text>
      </Row>
      {step === "Items" && quote && <QuoteBanner quote={quote} onGetQuote={onGetQuote} />}
      {step === "Items" && resumed && (
        <Callout message="We kept the booking that you started.">
          <Button label="Start again" variant="secondary" compact onPress={onDiscard} />
        </Callout>
      )}
      {step === "Items" && <ItemsStep {...props} />}
      {step === "Collection" && <CollectionStep {...props} problems={problems} />}
      {step === "Recipients" && <RecipientsStep {...props} />}
      {step === "Seals" && <SealsStep {...props} />}
      {priced && <ReviewStep priced={priced} facts={facts} />}
    </Screen>
  );
}
