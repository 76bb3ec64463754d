import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useEffect } from "react";
import { useWording } from "@/hooks/wording";
import { finishVehicle } from "@/store/search";
import { Button } from "../ui/Button";
import { useGoBack } from "../ui/Header";

export function NextVehicleButton() {
  const { t } = useWording();
  useEffect(finishVehicle, []);
  return (
    <Button variant="main" icon={ArrowRight} label={t("session.next")} onPress={useGoBack()} />
  );
}
