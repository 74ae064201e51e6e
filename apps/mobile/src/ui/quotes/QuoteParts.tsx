import type { Quote } from "@ips/shared/contracts/quotes";
import { dayOf, showDayAndYear } from "@ips/shared/date-wording";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { type OpenFile, Picture, thumbnail } from "../files/Picture";
import { Column, Row } from "../Layout";
import type { Loadable } from "../Loaded";
import { Text } from "../Text";
import { quoteChips, quoteJourney, quotePrice, quoteValidity } from "./quote-wording";

export interface QuotePhotos {
  /** In the order of the quote's `photoKeys`. */
  photos: Loadable<string>[];
  onOpenFile: OpenFile;
}

export function QuoteStanding({ quote }: { quote: Quote }): ReactElement {
  const price = quotePrice(quote);
  const note = quoteValidity(quote) ?? quote.declineReason;
  return (
    <Card aria-label="Price">
      <Row spread wrap>
        <Text variant={price ? "figure" : "control"} tabular>
          {price ?? "No price"}
        </Text>
        <Chip {...quoteChips[quote.status]} />
      </Row>
      {note ? <Text tone="secondary">{note}</Text> : null}
    </Card>
  );
}

export function QuoteGoods({ quote, photos, onOpenFile }: QuotePhotos & { quote: Quote }): ReactElement {
  return (
    <Column>
      <Column gap="none">
        <Text variant="strong">{quoteJourney(quote)}</Text>
        <Text
          variant="caption"
          tone="secondary"
        >{`Asked ${showDayAndYear(dayOf(new Date(quote.createdAt)))}`}</Text>
      </Column>
      <Text selectable>{quote.description}</Text>
      {photos.length > 0 && (
        <Row wrap>
          {quote.photoKeys.map((fileKey, place) => {
            const [picture, label] = [photos[place], `Photo ${place + 1}`];
            return (
              picture && (
                <Picture
                  key={fileKey}
                  picture={picture}
                  label={label}
                  size={thumbnail}
                  onOpen={() => onOpenFile(fileKey, label)}
                />
              )
            );
          })}
        </Row>
      )}
    </Column>
  );
}
