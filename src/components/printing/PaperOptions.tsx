import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import Scissors from "lucide-react-native/icons/scissors";
import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";
import { View } from "react-native";
import { useWording } from "@/hooks/wording";
import { MAX_FEED_LINES, PAPER_WIDTHS, type PrinterSettings } from "@/rules/printer";
import { Choices } from "../ui/Choices";
import { IconTile } from "../ui/IconTile";
import { MenuGroup, SwitchRow } from "../ui/Menu";
import { RoundButton } from "../ui/RoundButton";
import { Text } from "../ui/Text";

function FeedRow({ lines, onChange }: { lines: number; onChange(lines: number): void }) {
  const { t } = useWording();
  return (
    <View className="flex-row items-center gap-1 bg-panel p-3">
      <IconTile icon={UnfoldVertical} />
      <View className="flex-1 pl-2">
        <Text variant="strong">{t("printing.feed")}</Text>
        <Text variant="detail" tone="quiet" aria-live="polite">
          {t("printing.feedLines", { count: lines })}
        </Text>
      </View>
      <RoundButton
        icon={Minus}
        label={t("printing.feedLess")}
        disabled={lines === 0}
        onPress={() => onChange(lines - 1)}
      />
      <RoundButton
        icon={Plus}
        label={t("printing.feedMore")}
        disabled={lines === MAX_FEED_LINES}
        onPress={() => onChange(lines + 1)}
      />
    </View>
  );
}

interface PaperOptionsProps {
  settings: PrinterSettings;
  onChange(settings: PrinterSettings): void;
}

export function PaperOptions({ settings, onChange }: PaperOptionsProps) {
  const { t } = useWording();
  const change = (changes: Partial<PrinterSettings>) => onChange({ ...settings, ...changes });
  return (
    <>
      <View className="gap-2">
        <Text variant="caption" tone="quiet" className="px-1 pt-1">
          {t("printing.paperWidth")}
        </Text>
        <Choices
          columns={2}
          label={t("printing.paperWidth")}
          options={PAPER_WIDTHS.map((width) => ({
            value: width,
            label: t("printing.millimetres", { width }),
          }))}
          value={settings.paperWidth}
          onChange={(paperWidth) => change({ paperWidth })}
        />
      </View>
      <MenuGroup caption={t("printing.tuning")}>
        <FeedRow lines={settings.feedLines} onChange={(feedLines) => change({ feedLines })} />
        <SwitchRow
          icon={Scissors}
          title={t("printing.cut")}
          detail={t("printing.cutHint")}
          value={settings.cut}
          onChange={(cut) => change({ cut })}
        />
        <SwitchRow
          icon={QrCode}
          title={t("printing.qrAsImage")}
          detail={t("printing.qrAsImageHint")}
          value={settings.qrMode === "image"}
          onChange={(asImage) => change({ qrMode: asImage ? "image" : "command" })}
        />
      </MenuGroup>
    </>
  );
}
