import { useWording } from "@/hooks/wording";
import type { SessionState } from "@/rules/session";
import { Pill } from "../ui/Pill";

const TONES = { parked: "good", paid: "quiet", void: "danger" } as const;

export function StatePill({ state }: { state: SessionState }) {
  const { t } = useWording();
  return <Pill label={t(`common.${state}`)} tone={TONES[state]} />;
}
