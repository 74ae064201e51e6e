import { Share } from "react-native";

export const sendLabel = "Share message";

export async function sendMessage(message: string): Promise<void> {
  await Share.share({ message });
}
