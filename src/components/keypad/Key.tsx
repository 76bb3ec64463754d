import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { classes } from "../ui/classes";

interface KeyProps {
  label: string;
  children: ReactNode;
  onPress(): void;
  onHold?(): void;
  onRelease(): void;
  shaded?: boolean;
  wide?: boolean;
}

/**
 * Types as the finger lands. Pressable follows one finger at a time, so it would drop a key that
 * is touched before the last one is let go.
 */
export function Key({ label, children, onPress, onHold, onRelease, shaded, wide }: KeyProps) {
  const [down, setDown] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .onBegin(() => {
          setDown(true);
          onPress();
        })
        .onStart(() => onHold?.())
        .onFinalize(() => {
          setDown(false);
          onRelease();
        }),
    [onPress, onHold, onRelease],
  );

  return (
    <GestureDetector gesture={gesture}>
      {/* The gaps between keys belong to the keys, so no touch falls between two. */}
      <View
        accessible
        role="button"
        aria-label={label}
        tabIndex={-1}
        collapsable={false}
        accessibilityActions={[{ name: "activate" }, ...(onHold ? [{ name: "longpress" }] : [])]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "activate" ? onPress() : onHold?.()
        }
        className={classes("px-0.5 py-[3px]", wide ? "w-[20%]" : "w-[10%]")}
      >
        <View
          className={classes(
            "flex-1 items-center justify-center rounded-pill border border-edge",
            shaded ? "bg-raised" : "bg-panel",
            down && "bg-accent",
          )}
        >
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
