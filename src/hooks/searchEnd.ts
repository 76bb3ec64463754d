import { useNavigation } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { finishedVehicles } from "@/store/search";

/** A tab's search outlives a look at the wrong match, but not its vehicle or a change of tab. */
export function useOnSearchEnd(callback: () => void): void {
  const navigation = useNavigation();
  const onEnd = useEffectEvent(callback);
  useEffect(() => finishedVehicles.subscribe(() => onEnd()), []);
  useEffect(
    () => navigation.addListener("blur", () => navigation.getParent()?.isFocused() && onEnd()),
    [navigation],
  );
}
