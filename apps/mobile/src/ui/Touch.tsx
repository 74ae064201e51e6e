import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

export interface TouchProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: it shows the press and works by keyboard. */
export function Touch({ role = "button", style, onPress, ...rest }: TouchProps): ReactElement {
  // react-native-web answers the space bar on buttons only.
  const spaceBar = Platform.OS === "web" &&
    (role === "checkbox" || role === "radio") && {
      onKeyDown: (event: { key?: string; preventDefault(): void }): void => {
        if (event.key !== " " || rest.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
