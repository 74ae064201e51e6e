import type { Office } from "@ips/shared/contracts/office";
import type { Shipment } from "@ips/shared/contracts/shipments";
import { isActive, moveFor } from "@ips/shared/stages";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DialogButton } from "../DialogButton";
import { Column, Row } from "../Layout";
import { type Loadable, Loaded } from "../Loaded";
import { ReasonDialog } from "../ReasonDialog";
import { Screen } from "../Screen";
import { Headline } from "../tracking/Headline";
import { LiveBadge, type Liveness } from "../tracking/LiveBadge";
import { AttemptsCard } from "./AttemptsCard";
import { BookingReview, type ReviewCalls } from "./BookingReview";
import { HistoryCard, type NoticeCalls } from "./HistoryCard";
import { OfficeSeals, type SealCalls } from "./OfficeSeals";
import { type CorrectionCalls, RecipientsCard } from "./RecipientsCard";
import { type DateCalls, SenderCard } from "./SenderCard";
import { type StageCalls, StageUpdate } from "./StageUpdate";
import { type VoyageCalls, VoyageCard } from "./VoyageCard";

interface ReviewViewProps
  extends ReviewCalls, StageCalls, NoticeCalls, SealCalls, CorrectionCalls, DateCalls, VoyageCalls {
  query: Loadable<Shipment>;
  office: Loadable<Office>;
  liveState: Liveness;
  onCancel: (reason: string) => Promise<unknown>;
  /** Further cards, under the seals. */
  children?: ReactNode;
}

/** One shipment, as the office sees it. */
export function ReviewView({
  query,
  liveState,
  onCancel,
  children,
  ...calls
}: ReviewViewProps): ReactElement {
  return (
    <Screen
      title={query.data?.number ?? "Shipment"}
      back="/office/shipments"
      right={<LiveBadge state={liveState} />}
      width="wide"
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {(shipment) => {
          const parts = { shipment, ...calls };
          return (
            <Row wrap gap="lg" align="flex-start">
              <Column gap="lg" style={styles.main}>
                <Headline shipment={shipment} />
                {moveFor(shipment.status, "staff", "confirm") ? (
                  <BookingReview {...parts} />
                ) : (
                  isActive(shipment.status) && <StageUpdate {...parts} />
                )}
                <HistoryCard {...parts} />
                <AttemptsCard shipment={shipment} />
              </Column>
              <Column gap="lg" style={styles.side}>
                <SenderCard {...parts} />
                <RecipientsCard {...parts} />
                <VoyageCard {...parts} />
                <OfficeSeals {...parts} />
                {children}
                {moveFor(shipment.status, "staff", "cancel") && (
                  <DialogButton label="Cancel shipment" variant="danger">
                    {(close) => (
                      <ReasonDialog
                        title={`Cancel ${shipment.number}?`}
                        message="It will not be delivered, and this cannot be undone. The sender reads your reason."
                        confirmLabel="Yes, cancel it"
                        danger
                        onConfirm={onCancel}
                        onClose={close}
                      />
                    )}
                  </DialogButton>
                )}
              </Column>
            </Row>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 3, flexShrink: 1, flexBasis: 380 },
  side: { flexGrow: 2, flexShrink: 1, flexBasis: 320 },
});
