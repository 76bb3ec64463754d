import { useClock } from "@/hooks/clock";
import { useWording } from "@/hooks/wording";
import type { VoidSession } from "@/rules/session";
import { Banner } from "../ui/Banner";
import { StatePill } from "../vehicle/StatePill";
import { NextVehicleButton } from "./NextVehicleButton";
import { SessionFrame } from "./SessionFrame";
import { Stay } from "./Stay";

export function VoidedSession({ session }: { session: VoidSession }) {
  const { t, timeBeside } = useWording();
  const time = useClock((now) => timeBeside(session.voidedAt, now));
  return (
    <SessionFrame
      session={session}
      action={<StatePill state="void" />}
      footer={<NextVehicleButton />}
    >
      <Banner
        large
        tone="danger"
        title={t("session.voidedAt", { time })}
        detail={`${t("session.reason")}: ${session.voidReason}`}
      />
      <Stay session={session} end={new Date(session.voidedAt)} />
    </SessionFrame>
  );
}
