import { View, type ViewProps } from "react-native";
import { classes } from "./classes";

export function Panel({ className, ...props }: ViewProps) {
  return (
    <View
      className={classes("rounded-card border border-edge bg-panel p-4", className)}
      {...props}
    />
  );
}
