import type { Route } from "@ips/shared/contracts/routes";
import { color, radius } from "@ips/shared/tokens";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Circle } from "react-native-maps";

const ukAndIreland = { latitude: 54.4, longitude: -4.2, latitudeDelta: 10, longitudeDelta: 13 };
const seeThrough = "40";

export function RouteMap({ routes }: { routes: readonly Route[] }): ReactElement | null {
  // Without a Google key, the Android map crashes the app.
  const drawable = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  if (!drawable || !routes.some((route) => route.mapArea)) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Map of the collection areas"
      pointerEvents="none"
      style={styles.frame}
    >
      <MapView initialRegion={ukAndIreland} style={StyleSheet.absoluteFill}>
        {routes.map(({ id, mapArea, matches }) => {
          const shade = matches ? color.greenButton : color.inputLine;
          return (
            mapArea && (
              <Circle
                key={id}
                center={mapArea}
                radius={mapArea.radiusKm * 1000}
                strokeColor={shade}
                strokeWidth={matches ? 3 : 1}
                fillColor={shade + seeThrough}
              />
            )
          );
        })}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 240, borderRadius: radius.card, overflow: "hidden" },
});
