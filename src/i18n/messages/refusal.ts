import type { RefusalCode } from "@/rules/refusal";
import type { Messages } from "./types";

export const refusal = {
  noSite: { en: "Set up the site first.", id: "Atur lokasi terlebih dahulu." },
  currencyLocked: {
    en: "The currency cannot change once there are tickets.",
    id: "Mata uang tidak bisa diganti setelah ada karcis.",
  },
  tariffUnavailable: {
    en: "That vehicle type is no longer active. Choose another.",
    id: "Jenis kendaraan itu sudah tidak aktif. Pilih yang lain.",
  },
  tariffInUse: {
    en: "This type has tickets, so it can only be deactivated.",
    id: "Jenis ini sudah punya karcis, jadi hanya bisa dinonaktifkan.",
  },
  tariffNameTaken: {
    en: "Another vehicle type has this name.",
    id: "Nama ini sudah dipakai jenis kendaraan lain.",
  },
  lastActiveTariff: {
    en: "At least one vehicle type must stay active.",
    id: "Minimal satu jenis kendaraan harus tetap aktif.",
  },
  sessionMissing: {
    en: "This ticket is no longer on this phone.",
    id: "Karcis ini sudah tidak ada di HP ini.",
  },
  notParked: {
    en: "This ticket is already paid or voided.",
    id: "Karcis ini sudah lunas atau dibatalkan.",
  },
  notPaid: { en: "This ticket has not been paid.", id: "Karcis ini belum dibayar." },
  clockBeforeEntry: {
    en: "The phone's clock is earlier than the entry time.",
    id: "Jam HP lebih awal dari waktu masuk.",
  },
  feeChanged: {
    en: "The fee has changed. Check it before collecting.",
    id: "Biaya berubah. Periksa dulu sebelum menagih.",
  },
  amountShort: {
    en: "The amount received is less than the fee.",
    id: "Uang yang diterima kurang dari biaya parkir.",
  },
  entryInFuture: {
    en: "The entry time cannot be later than now.",
    id: "Waktu masuk tidak boleh melewati waktu sekarang.",
  },
  undoTooLate: {
    en: "A payment can be undone only on the day it was taken.",
    id: "Pembayaran hanya bisa dibatalkan pada hari yang sama.",
  },
  newerDatabase: {
    en: "This data is from a newer Priwit. Install the latest version; nothing was deleted.",
    id: "Data ini dari Priwit yang lebih baru. Pasang versi terbaru; tidak ada yang dihapus.",
  },
} as const satisfies Messages<RefusalCode>;
