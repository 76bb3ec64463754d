import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useWording } from "@/hooks/wording";
import { Button } from "../ui/Button";
import { useGoBack } from "../ui/Header";

export function NextVehicleButton() {
  const { t } = useWording();
  return (
    <Button variant="main" icon={ArrowRight} label={t("session.next")} onPress={useGoBack()} />
  );
}
