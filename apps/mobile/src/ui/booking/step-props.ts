import type { Draft } from "../../booking/draft";
import type { Facts } from "../../booking/steps";

export interface StepProps {
  draft: Draft;
  facts: Facts;
  onChange: (change: Partial<Draft>) => void;
}
