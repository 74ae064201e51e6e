import type { ReactElement } from "react";
import { Column } from "./Layout";
import { Text } from "./Text";

export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none" accessible>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text>{value}</Text>
    </Column>
  );
}
