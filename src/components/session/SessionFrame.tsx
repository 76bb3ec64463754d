import type { ReactNode } from "react";
import { View } from "react-native";
import type { Session } from "@/rules/session";
import { useTapGuard } from "@/store/tapGuard";
import { useGoBack } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { History } from "./History";

interface SessionFrameProps {
  session: Session;
  action?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** What Session detail has in every state: the vehicle on top and its history below. */
export function SessionFrame({ session, children, ...screen }: SessionFrameProps) {
  useTapGuard();
  return (
    <Screen
      isCode
      title={session.plate}
      subtitle={`${session.ticketCode} · ${session.tariffSnapshot.name}`}
      onBack={useGoBack()}
      {...screen}
    >
      <View className="gap-2">{children}</View>
      <History sessionId={session.id} />
    </Screen>
  );
}
