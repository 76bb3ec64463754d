import type { Messages } from "./types";

export const slips = {
  copy: { en: "*** COPY ***", id: "*** SALINAN ***" },
  receipt: { en: "PARKING RECEIPT", id: "STRUK PARKIR" },
  ticket: { en: "Ticket", id: "Karcis" },
  in: { en: "In", id: "Masuk" },
  out: { en: "Out", id: "Keluar" },
  duration: { en: "Duration", id: "Durasi" },
  total: { en: "TOTAL", id: "TOTAL" },
  received: { en: "Cash", id: "Tunai" },
  change: { en: "Change", id: "Kembalian" },
  paid: { en: "PAID", id: "LUNAS" },
  test: { en: "TEST PRINT", id: "TES CETAK" },
  ruler: { en: "Ruler for %{width} mm paper", id: "Penggaris kertas %{width} mm" },
} as const satisfies Messages;
