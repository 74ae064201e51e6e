import { color, radius } from "@ips/shared/tokens";
import { Camera, CameraView } from "expo-camera";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Text } from "../Text";
import { prepareQrDecoder } from "./qr-decoder";

interface ScannerProps {
  disabled: boolean;
  /** Called once for each opening of the camera, however often the camera reports the code. */
  onScan: (text: string) => void;
}

export function Scanner({ disabled, onScan }: ScannerProps): ReactElement {
  const [camera, setCamera] = useState<"closed" | "open" | "unavailable">("closed");
  const wanted = useRef(false);

  const open = async (): Promise<void> => {
    const ready = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareQrDecoder()]).then(
      ([permission]) => permission.granted,
      () => false,
    );
    wanted.current = true;
    setCamera(ready ? "open" : "unavailable");
  };
  const take = ({ data }: { data: string }): void => {
    if (!wanted.current) return;
    wanted.current = false;
    setCamera("closed");
    onScan(data);
  };

  if (camera !== "open") {
    return (
      <>
        <Button label="Scan QR code" icon={ScanLine} disabled={disabled} onPress={open} />
        {camera === "unavailable" && (
          <Callout
            title="The camera is not available"
            message="Type the shipment number below. To scan, allow the camera in your settings."
          />
        )}
      </>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <CameraView
          testID="camera"
          style={styles.camera}
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={take}
          onMountError={() => setCamera("unavailable")}
        />
      </View>
      <Text center>Point the camera at the shipment's QR code.</Text>
      <Button label="Stop scanning" variant="secondary" onPress={() => setCamera("closed")} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: "hidden", borderRadius: radius.card, backgroundColor: color.text },
  camera: { flex: 1 },
});
