import { SessionScreen } from "@/components/session/SessionScreen";
import { WithSession } from "@/components/session/WithSession";

export default function SessionRoute() {
  return <WithSession screen={SessionScreen} />;
}
