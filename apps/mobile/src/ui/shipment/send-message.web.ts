import { setStringAsync } from "expo-clipboard";
import { showToast } from "../toast";

export const sendLabel = "Copy message";

export async function sendMessage(message: string): Promise<void> {
  if (!(await setStringAsync(message))) throw new Error("The browser did not allow copying. Try again.");
  showToast("Message copied");
}
