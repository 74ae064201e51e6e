import { radius, space } from "@ips/shared/tokens";
import { describeTimeline, type News, type Step } from "@ips/shared/wording/timeline";
import { deviceReader, type Tracked } from "@ips/shared/wording/tracked";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { Text } from "../Text";
import { tint } from "../tones";
import { useNow } from "../use-now";
import { NewMark } from "./NewMark";
import { Phrases } from "./Phrases";
import { StepMarker } from "./StepMarker";

const states = {
  done: { spoken: "Done", tone: "default" },
  current: { spoken: "Current stage", tone: "green" },
  ahead: { spoken: "Still to come", tone: "secondary" },
  ended: { spoken: "Ended", tone: "error" },
} as const;

function NewsItem({ news, isNew }: { news: News; isNew: boolean }): ReactElement {
  const unwelcome = news.tone === "notice";
  const tone = unwelcome ? "notice" : "default";
  return (
    <View accessible style={[styles.news, { backgroundColor: tint[unwelcome ? "notice" : "secondary"] }]}>
      <Row spread align="flex-start">
        <Phrases variant="captionStrong" tone={tone} text={`${news.title} · ${news.when}`} after=" · " />
        {isNew && <NewMark />}
      </Row>
      {news.text ? (
        <Text variant="caption" tone={tone}>
          {news.text}
        </Text>
      ) : null}
    </View>
  );
}

interface StepItemProps {
  step: Step;
  next: Step | undefined;
  seenVersion: number;
}

function StepItem({ step, next, seenVersion }: StepItemProps): ReactElement {
  const { spoken, tone } = states[step.state];
  const isNew = step.version > seenVersion;
  const name = `${spoken}: ${step.title}`;
  // A browser reads a list item's name and then its text; a phone reads a label in place of the text.
  const label = [name, isNew && "New", ...step.lines].filter(Boolean).join(". ");
  const onWeb = Platform.OS === "web";
  return (
    <Row role="listitem" aria-label={onWeb ? name : undefined} gap="md" align="stretch">
      <StepMarker state={step.state} next={next?.state} />
      <Column gap="sm" grow style={next && styles.beforeNext}>
        <View accessible aria-label={onWeb ? undefined : label}>
          <Row style={styles.title}>
            <Text variant="strong" tone={tone}>
              {step.title}
            </Text>
            {isNew && <NewMark />}
          </Row>
          {step.lines.map((line) => (
            <Text key={line} variant="caption" tone="secondary" tabular>
              {line}
            </Text>
          ))}
        </View>
        {step.news.map((news) => (
          <NewsItem key={news.key} news={news} isNew={news.version > seenVersion} />
        ))}
      </Column>
    </Row>
  );
}

interface TimelineProps {
  shipment: Tracked;
  /** What came with a later version is marked as new. */
  seenVersion?: number;
}

export function Timeline({ shipment, seenVersion = Infinity }: TimelineProps): ReactElement {
  const steps = describeTimeline(shipment, deviceReader(useNow()));
  return (
    <Card>
      <View role="list" aria-label="Timeline">
        {steps.map((step, index) => (
          <StepItem key={step.status} step={step} next={steps[index + 1]} seenVersion={seenVersion} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 22 },
  beforeNext: { paddingBottom: space.md },
  news: { paddingVertical: space.sm, paddingHorizontal: space.md, borderRadius: radius.input },
});
