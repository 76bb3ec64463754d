import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import type { ColorToken } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";

interface IconProps {
  as: LucideIcon;
  tone?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({ as: Glyph, tone = "ink", size = 20 }: IconProps) {
  return <Glyph color={usePalette()[tone]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
});
