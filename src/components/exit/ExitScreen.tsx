import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { View } from "react-native";
import { useCameraAccess } from "@/hooks/camera";
import { useKeypadInput, useKeypadText } from "@/hooks/keypad";
import { useOnSearchEnd } from "@/hooks/searchEnd";
import { useOpenOnlyMatch } from "@/hooks/sessions";
import { useWording } from "@/hooks/wording";
import { Keypad } from "../keypad/Keypad";
import { PrinterPill } from "../printing/PrinterPill";
import { RoundButton } from "../ui/RoundButton";
import { Screen } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { CameraProblemBanner } from "./CameraProblemBanner";
import { Matches } from "./Matches";
import { Viewfinder } from "./Viewfinder";

export function ExitScreen() {
  const { t } = useWording();
  const { state, fixes, markBroken } = useCameraAccess();
  const search = useKeypadText();
  const input = useKeypadInput(search);
  const openOnlyMatch = useOpenOnlyMatch();
  const [choseTyping, setChoseTyping] = useState(false);
  const problem = state === "granted" || state === "unknown" ? null : state;
  const typing = choseTyping || problem !== null;

  function backToCamera() {
    search.clear();
    search.blur();
    setChoseTyping(false);
  }
  useOnSearchEnd(backToCamera);

  function renderMain() {
    if (input.value !== "") return <Matches search={input.value} />;
    if (problem) return <CameraProblemBanner problem={problem} onFix={fixes[problem]} />;
    return state === "granted" && <Viewfinder onFailure={markBroken} />;
  }

  return (
    <Screen
      inTabs
      fill
      title={t("common.tabExit")}
      subtitle={t(typing ? "exit.typeHint" : "exit.scanHint")}
      action={<PrinterPill />}
    >
      <View className="flex-1">{renderMain()}</View>
      <View className="flex-row gap-2 px-4 py-2">
        <View className="flex-1">
          <SearchField
            {...input}
            label={t("onSite.search")}
            onFocus={() => setChoseTyping(true)}
            onSubmitEditing={() => openOnlyMatch(search.read())}
            blurOnSubmit={false}
          />
        </View>
        {choseTyping && !problem && (
          <RoundButton icon={ScanLine} label={t("exit.backToCamera")} onPress={backToCamera} />
        )}
      </View>
      {typing && <Keypad text={search} className="mb-1 h-2/5 max-h-64" />}
    </Screen>
  );
}
