import type { Messages } from "./types";

export const setup = {
  welcome: { en: "Welcome to Priwit", id: "Selamat datang di Priwit" },
  siteStep: { en: "Step 1 of 3 · Your parking site", id: "Langkah 1 dari 3 · Lokasi parkir Anda" },
  tariffsStep: { en: "Step 2 of 3 · What you charge", id: "Langkah 2 dari 3 · Biaya parkir" },
  tariffsHint: {
    en: "Tap a type to change its fees. You can add more types later in Settings.",
    id: "Ketuk jenis kendaraan untuk mengubah tarifnya. Jenis lain bisa ditambah nanti di Pengaturan.",
  },
  rupiahDefaults: {
    en: "These amounts suit rupiah. Set your own in %{currency} before you go on.",
    id: "Angka ini untuk rupiah. Isi tarif Anda dalam %{currency} sebelum lanjut.",
  },
  defaultFooter: {
    en: "Keep this ticket. If lost, show the vehicle's papers.",
    id: "Simpan karcis ini. Karcis hilang: tunjukkan STNK.",
  },
} as const satisfies Messages;
