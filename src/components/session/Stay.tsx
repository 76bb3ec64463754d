import { isSameDay } from "date-fns/isSameDay";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { View } from "react-native";
import { useClock } from "@/hooks/clock";
import { useWording } from "@/hooks/wording";
import { stayMinutes } from "@/rules/fee";
import type { Session } from "@/rules/session";
import { FigureTile } from "../ui/FigureTile";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

const END_CAPTIONS = { parked: "session.now", paid: "session.out", void: "common.void" } as const;

/** The note, and when the stay began and ended. */
export function Stay({ session, end }: { session: Session; end: Date }) {
  const { t, time, date, duration } = useWording();
  const start = new Date(session.entryAt);
  const allToday = useClock((now) => isSameDay(start, now) && isSameDay(end, now));
  const shown = (moment: Date) => ({
    figure: time(moment),
    detail: allToday ? undefined : date(moment),
  });
  return (
    <>
      {session.note !== null && (
        <View className="flex-row gap-2 px-1">
          <Icon as={StickyNote} />
          <Text className="flex-1">{session.note}</Text>
        </View>
      )}
      <View className="flex-row gap-1.5">
        <FigureTile caption={t("session.in")} {...shown(start)} />
        <FigureTile caption={t(END_CAPTIONS[session.state])} {...shown(end)} />
        <FigureTile caption={t("session.duration")} figure={duration(stayMinutes(start, end))} />
      </View>
    </>
  );
}
