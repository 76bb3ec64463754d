import { useRouter } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { RoundButton } from "./RoundButton";
import { Text, TIGHT_TEXT_SCALE } from "./Text";

export interface HeaderProps {
  title: string;
  isCode?: boolean;
  subtitle?: ReactNode;
  subtitleLines?: number;
  /** Shows the back button. */
  onBack?(): void;
  action?: ReactNode;
}

/** Goes back, or to the tabs when this screen was the first one opened. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace("/")), [router]);
}

export function Header({ title, isCode, subtitle, subtitleLines, onBack, action }: HeaderProps) {
  const { t } = useWording();
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      {onBack && <RoundButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />}
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          className={isCode ? "font-code" : undefined}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="detail"
            tone="quiet"
            numberOfLines={subtitleLines}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
