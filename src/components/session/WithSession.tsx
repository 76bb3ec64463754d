import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { useSession } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import type { Session } from "@/rules/session";
import { useGoBack } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { NoMatch } from "../vehicle/NoMatch";

/** Shows a screen for the session that the route names. */
export function WithSession({ screen: Found }: { screen: ComponentType<{ session: Session }> }) {
  const { t } = useWording();
  const goBack = useGoBack();
  const session = useSession(useLocalSearchParams<{ id: string }>().id);
  if (session) return <Found session={session} />;
  return (
    <Screen title={t("session.title")} onBack={goBack}>
      {session === null && <NoMatch title={t("refusal.sessionMissing")} />}
    </Screen>
  );
}
