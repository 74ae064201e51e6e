import { color, radius, space } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { Image, StyleSheet, type ViewStyle } from "react-native";
import type { Loadable } from "../Loaded";
import { useIsOffline } from "../Offline";
import { Text } from "../Text";
import { showToast } from "../toast";
import { Touch } from "../Touch";

export const thumbnail = { width: 88, height: 88 };

export type OpenFile = (fileKey: string, title: string) => Promise<unknown>;

type Size = Pick<ViewStyle, "width" | "height">;

export function Photo({ uri, label }: { uri: string; label: string }): ReactElement {
  return <Image source={{ uri }} aria-label={label} resizeMode="contain" style={styles.photo} />;
}

interface PictureProps {
  picture: Loadable<string>;
  label: string;
  size: Size;
  onOpen: () => Promise<unknown>;
}

/** One of the server's pictures. A tap opens it at full size, or loads it again if it failed. */
export function Picture({
  picture: { data, error, refetch },
  label,
  size,
  onOpen,
}: PictureProps): ReactElement {
  const offline = useIsOffline();
  const open = (): unknown => onOpen().catch(({ message }: Error) => showToast(message, "error"));
  const missing = error ? "Did not load. Tap to retry." : "Loading";
  return (
    <Touch aria-label={data && `Open ${label}`} onPress={data ? open : refetch} style={[styles.frame, size]}>
      {data ? (
        <Photo uri={data} label={label} />
      ) : (
        <Text variant="caption" tone="secondary" center style={styles.note}>
          {offline ? "Shown when online" : missing}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center", borderRadius: radius.input, backgroundColor: color.sunken },
  photo: { width: "100%", height: "100%", borderRadius: radius.input, backgroundColor: color.sunken },
  note: { padding: space.xs },
});
