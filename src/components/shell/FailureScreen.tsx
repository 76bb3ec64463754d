import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView } from "react-native";
import { rootMessage } from "@/database/failures";
import { useWording } from "@/hooks/wording";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";

interface FailureScreenProps {
  title: string;
  hint: string;
  /** Shown in its own words, for whoever is asked to help. */
  error?: unknown;
  onRetry(): void;
}

export function FailureScreen({ title, hint, error, onRetry }: FailureScreenProps) {
  const { t } = useWording();
  return (
    <ScrollView
      className="bg-canvas"
      contentContainerClassName="w-full max-w-content grow self-center py-12"
    >
      <Notice icon={TriangleAlert} tone="danger" title={title} hint={hint}>
        <Button variant="main" label={t("common.retry")} onPress={onRetry} />
        {error !== undefined && (
          <Text selectable variant="detail" tone="quiet" className="text-center font-code">
            {rootMessage(error)}
          </Text>
        )}
      </Notice>
    </ScrollView>
  );
}
