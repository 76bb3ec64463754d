import Delete from "lucide-react-native/icons/delete";
import { memo } from "react";
import { View } from "react-native";
import type { KeypadText } from "@/hooks/keypad";
import { useWording } from "@/hooks/wording";
import { classes } from "../ui/classes";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Key } from "./Key";

const DIGITS = "1234567890";
const LAST_ROW = "ZXCVBNM";
const ROWS = [DIGITS, "QWERTYUIOP", "ASDFGHJKL", LAST_ROW];

/** Digits and letters together, for plates and ticket codes. */
export const Keypad = memo(function Keypad({
  text,
  className,
}: {
  text: KeypadText;
  className?: string;
}) {
  const { t } = useWording();
  return (
    <View role="group" aria-label={t("checkIn.keypad")} className={classes("px-1", className)}>
      {ROWS.map((row) => (
        <View key={row} className="flex-1 flex-row justify-center">
          {[...row].map((character) => (
            <Key
              key={character}
              label={character}
              shaded={row === DIGITS}
              onPress={() => text.append(character)}
              onRelease={text.focus}
            >
              <Text variant="title" className="font-code" allowFontScaling={false}>
                {character}
              </Text>
            </Key>
          ))}
          {row === LAST_ROW && (
            <Key
              wide
              shaded
              label={t("checkIn.deleteKey")}
              onPress={text.erase}
              onHold={text.clear}
              onRelease={text.focus}
            >
              <Icon as={Delete} size={24} />
            </Key>
          )}
        </View>
      ))}
    </View>
  );
});
