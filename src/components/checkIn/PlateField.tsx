import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { useKeypadInput, type KeypadText } from "@/hooks/keypad";
import { useWording } from "@/hooks/wording";
import { compact, type PlateProblem } from "@/rules/plate";
import { TYPE_SCALE } from "@/theme/tokens";
import { Button } from "../ui/Button";
import { classes } from "../ui/classes";
import { FieldError } from "../ui/FieldError";
import { useFittedSize } from "../ui/FitText";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { CODE_INPUT, Input } from "../ui/TextField";

// Far more than a plate, so that a long paste is refused with a message and never cut to fit.
const LONGEST_INPUT = 64;
const [SMALLEST_SIZE] = TYPE_SCALE.detail;

interface PlateFieldProps {
  plate: KeypadText;
  problem: PlateProblem | null;
  note: string;
  onSubmit(): void;
  onEditNote(): void;
}

export function PlateField({ plate, problem, note, onSubmit, onEditNote }: PlateFieldProps) {
  const { t } = useWording();
  const input = useKeypadInput(plate);
  const { fontSize, onLayout } = useFittedSize(input.value.length, TYPE_SCALE.display[0]);
  return (
    <View
      className={classes(
        "mx-4 mb-1 mt-2 grow flex-row items-center gap-2 rounded-card border-2 py-1 pl-4 pr-2",
        problem ? "border-danger" : "border-ink",
      )}
    >
      <View className="flex-1" onLayout={onLayout}>
        <Text variant="caption" tone="quiet" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t("checkIn.plate")}
        </Text>
        <Input
          {...CODE_INPUT}
          {...input}
          aria-label={t("checkIn.plate")}
          maxLength={LONGEST_INPUT}
          onChangeText={(typed) => plate.write(compact(typed))}
          onSubmitEditing={onSubmit}
          blurOnSubmit={false}
          allowFontScaling={false}
          className="h-12 p-0 font-code"
          style={{ fontSize: Math.max(fontSize, SMALLEST_SIZE), includeFontPadding: false }}
        />
        {problem && <FieldError message={t(`input.${problem}`)} />}
        {!problem && note !== "" && (
          <Text variant="detail" tone="quiet" numberOfLines={1}>
            {note}
          </Text>
        )}
      </View>
      <Button
        variant="pill"
        icon={note ? Pencil : Plus}
        label={t("checkIn.note")}
        accessibleName={t(note ? "checkIn.editNote" : "checkIn.addNote")}
        onPress={onEditNote}
        className="gap-1 px-3"
      />
    </View>
  );
}
