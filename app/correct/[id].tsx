import { CorrectionScreen } from "@/components/session/CorrectionScreen";
import { WithSession } from "@/components/session/WithSession";

export default function CorrectionRoute() {
  return <WithSession screen={CorrectionScreen} />;
}
