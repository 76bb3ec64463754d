import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

export const STATUS_LOOK = {
  quiet: { wash: "bg-raised", icon: Info },
  good: { wash: "bg-good-wash", icon: CircleCheck },
  caution: { wash: "bg-caution-wash", icon: TriangleAlert },
  danger: { wash: "bg-danger-wash", icon: CircleAlert },
};

export type StatusTone = keyof typeof STATUS_LOOK;
