import type { Quote } from "@ips/shared/contracts/quotes";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { quoteChips, quotePrice, quoteValidity } from "./quote-wording";

export function QuoteCard({
  quote,
  title,
  onPress,
}: {
  quote: Quote;
  title: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="strong">{title}</Text>
          <Text variant="strong" tabular>
            {quotePrice(quote)}
          </Text>
        </Row>
        <Text tone="secondary" numberOfLines={2}>
          {quote.description}
        </Text>
      </Column>
      <Row spread wrap>
        <Chip {...quoteChips[quote.status]} />
        <Text variant="caption" tone="secondary">
          {quoteValidity(quote)}
        </Text>
      </Row>
    </Card>
  );
}
