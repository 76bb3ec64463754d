import { View } from "react-native";
import { useSessionHistory } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { describeAuditEntry } from "@/i18n/historyText";
import { MenuGroup } from "../ui/Menu";
import { Text } from "../ui/Text";

export function History({ sessionId }: { sessionId: string }) {
  const words = useWording();
  const entries = useSessionHistory(sessionId);
  if (entries.length === 0) return null;
  return (
    <MenuGroup caption={words.t("session.history")}>
      <View role="list" aria-label={words.t("session.history")} className="gap-px">
        {entries.map((entry) => {
          const { title, lines } = describeAuditEntry(entry, words);
          return (
            <View key={entry.id} role="listitem" className="bg-panel px-3 py-2.5">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="label">{title}</Text>
                <Text variant="detail" tone="quiet">
                  {words.dateTime(entry.at)}
                </Text>
              </View>
              {lines.map((line) => (
                <Text key={line} variant="detail" tone="quiet">
                  {line}
                </Text>
              ))}
            </View>
          );
        })}
      </View>
    </MenuGroup>
  );
}
