import type { Messages } from "./types";

export const fee = {
  grace: { en: "Free up to %{span}", id: "Gratis sampai %{span}" },
  flat: { en: "Flat fee", id: "Sekali parkir" },
  first: { en: "First %{span}", id: "%{span} pertama" },
  next: { en: "%{periods} × %{span} at %{price}", id: "%{periods} × %{span} @ %{price}" },
  cap: { en: "Daily cap, %{days} × %{price}", id: "Batas harian, %{days} × %{price}" },
  lostTicket: { en: "Lost ticket penalty", id: "Denda karcis hilang" },
  rateFlat: { en: "Flat fee %{price}", id: "Sekali parkir %{price}" },
  rateFirst: { en: "%{span} %{price}", id: "%{span} %{price}" },
  rateNext: { en: "+%{price}/%{span}", id: "+%{price}/%{span}" },
  rateCap: { en: "max %{price}/day", id: "maks %{price}/hari" },
  hour: { en: "h", id: "jam" },
  day: { en: "day", id: "hari" },
} as const satisfies Messages;
