import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { type Entries, readSeals } from "../../handover/visit";
import { Button } from "../Button";
import { Card } from "../Card";
import { Input } from "../form/Input";
import { Row } from "../Layout";
import { Text } from "../Text";

interface SealEntryProps {
  entries: Entries;
  requested: boolean;
  error: string | undefined;
  onEnter: (change: Partial<Entries>) => void;
}

export function SealEntry({ entries, requested, error, onEnter }: SealEntryProps): ReactElement {
  const [problem, setProblem] = useState<string>();
  const add = (): void => {
    const read = readSeals(entries);
    if ("problem" in read) setProblem(read.problem);
    else onEnter({ seals: read.seals, nextSeal: "" });
  };
  return (
    <Card title="Seals">
      <Text variant={requested ? "strong" : "body"}>
        {requested ? "The sender asked for a seal on each item." : "The sender did not ask for seals."}
      </Text>
      {entries.seals.map((seal) => (
        <Row key={seal} spread>
          <Text variant="control" tabular>
            {seal}
          </Text>
          <Button
            label="Remove"
            aria-label={`Remove seal ${seal}`}
            variant="quiet"
            compact
            onPress={() => onEnter({ seals: entries.seals.filter((other) => other !== seal) })}
          />
        </Row>
      ))}
      <Input
        label="Seal code"
        kind="code"
        submitBehavior="submit"
        value={entries.nextSeal}
        error={problem ?? error}
        onChange={(nextSeal) => {
          setProblem(undefined);
          onEnter({ nextSeal });
        }}
        onSubmitEditing={add}
      />
      <Button label="Add seal" icon={Plus} variant="secondary" compact onPress={add} />
    </Card>
  );
}
