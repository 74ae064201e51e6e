import { findTown } from "@ips/shared/coverage";
import { folded } from "@ips/shared/typed-text";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { Input } from "../form/Input";
import type { InputProps } from "../form/Labelled";
import { Column, Row } from "../Layout";

/** So few that a slip later in the name still finds the town. */
const comparedLetters = 3;

interface TownInputProps extends Omit<InputProps<string>, "label"> {
  /** The towns with door delivery. */
  covered: readonly string[];
}

export function TownInput({ covered, ...input }: TownInputProps): ReactElement {
  const town = findTown(input.value, covered);
  const start = folded(input.value).slice(0, comparedLetters);
  const likely = town || start.length < 2 ? [] : covered.filter((each) => folded(each).startsWith(start));
  const hint = town
    ? `We deliver to the door in ${town}.`
    : "We deliver to the door in the main cities and towns. Other places collect from a depot.";
  return (
    <Column gap="sm">
      <Input {...input} label="City or town" kind="name" hint={hint} />
      {likely.length > 0 && (
        <Row wrap>
          {likely.map((each) => (
            <Button
              key={each}
              label={`Did you mean ${each}?`}
              variant="secondary"
              compact
              onPress={() => input.onChange(each)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
