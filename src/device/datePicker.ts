import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { DateRequest } from "@/hooks/devices";

export const pickDate = ({ mode, value }: DateRequest): Promise<Date | null> =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_, picked) => resolve(picked),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
