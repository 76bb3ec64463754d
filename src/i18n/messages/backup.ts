import type { Messages } from "./types";

const exporting = {
  group: { en: "Backup", id: "Cadangan" },
  export: { en: "Export backup", id: "Ekspor cadangan" },
  lastBackup: { en: "Last backup: %{at}", id: "Terakhir: %{at}" },
  neverBackedUp: { en: "No backup yet", id: "Belum pernah dicadangkan" },
  exporting: { en: "Making the backup", id: "Membuat cadangan" },
  exportFailed: { en: "Backup not made", id: "Cadangan gagal dibuat" },
} as const;

const importing = {
  import: { en: "Import backup", id: "Impor cadangan" },
  importHint: { en: "Replaces all data on this phone", id: "Mengganti semua data di HP ini" },
  restore: { en: "Restore a backup", id: "Pulihkan cadangan" },
  checking: { en: "Checking the backup", id: "Memeriksa cadangan" },
  replaceTitle: { en: "Replace all data?", id: "Ganti semua data?" },
  restoreTitle: { en: "Restore this backup?", id: "Pulihkan cadangan ini?" },
  replaceHint: {
    en: "Anything not in the backup will be lost.",
    id: "Data yang tidak ada di cadangan akan hilang.",
  },
  inFile: { en: "Backup of %{at}", id: "Cadangan %{at}" },
  onPhone: { en: "Replaces, on this phone", id: "Yang diganti di HP ini" },
  ticketCount: {
    en: { one: "%{number} ticket", other: "%{number} tickets" },
    id: "%{number} karcis",
  },
  parkedCount: { en: "%{number} parked", id: "%{number} terparkir" },
  tariffCount: {
    en: { one: "%{number} tariff", other: "%{number} tariffs" },
    id: "%{number} tarif",
  },
  replaceAction: { en: "Replace all data", id: "Ganti semua data" },
  restoreAction: { en: "Restore", id: "Pulihkan" },
  restoring: { en: "Restoring…", id: "Memulihkan…" },
  restored: { en: "Backup restored", id: "Cadangan dipulihkan" },
  refusedTitle: { en: "Backup not restored", id: "Cadangan tidak dipulihkan" },
} as const;

const recordNames = {
  header: { en: "The file", id: "Berkas ini" },
  tariffs: {
    en: "Entry %{number} of the file's tariffs",
    id: "Entri ke-%{number} pada daftar tarif",
  },
  printers: {
    en: "Entry %{number} of the file's printers",
    id: "Entri ke-%{number} pada daftar printer",
  },
  sessions: {
    en: "Entry %{number} of the file's tickets",
    id: "Entri ke-%{number} pada daftar karcis",
  },
  auditEntries: {
    en: "Entry %{number} of the file's history",
    id: "Entri ke-%{number} pada riwayat",
  },
} as const;

const refusals = {
  unchanged: { en: "Nothing was changed.", id: "Tidak ada yang berubah." },
  empty: {
    en: "This file is empty. Download or copy it again.",
    id: "Berkas ini kosong. Unduh atau salin ulang.",
  },
  foreign: {
    en: "This file is not a Priwit backup. Choose a file that Priwit exported (JSON in UTF-8).",
    id: "Berkas ini bukan cadangan Priwit. Pilih berkas hasil ekspor Priwit (JSON, UTF-8).",
  },
  cutOff: {
    en: "This backup is cut off before its end. Download or copy it again.",
    id: "Cadangan ini terpotong. Unduh atau salin ulang.",
  },
  damaged: {
    en: "This backup is damaged: it is no longer JSON in UTF-8. Use another copy.",
    id: "Cadangan ini rusak: isinya bukan lagi JSON UTF-8. Pakai salinan lain.",
  },
  wrongVersion: {
    en: "This backup has format version %{found}, but this Priwit reads version %{known}. Install the latest Priwit.",
    id: "Cadangan ini berformat versi %{found}, sedangkan Priwit ini membaca versi %{known}. Pasang Priwit terbaru.",
  },
  fileBytes: {
    en: "The file is larger than the %{limit} GB that a backup can be.",
    id: "Ukuran berkas melebihi batas cadangan, %{limit} GB.",
  },
  recordBytes: {
    en: "This file has a record larger than %{limit} KB, which no Priwit backup has.",
    id: "Berkas ini memuat entri lebih dari %{limit} KB, tidak seperti cadangan Priwit.",
  },
  nesting: {
    en: "This file is nested more than %{limit} levels deep, which no Priwit backup is.",
    id: "Isi berkas ini bersarang lebih dari %{limit} tingkat, tidak seperti cadangan Priwit.",
  },
  partMissing: {
    en: "This backup lacks its “%{part}” part.",
    id: "Bagian “%{part}” tidak ada di cadangan ini.",
  },
  partRepeated: {
    en: "This backup has its “%{part}” part twice.",
    id: "Bagian “%{part}” muncul dua kali di cadangan ini.",
  },
  notRecord: { en: "%{record} is not a record.", id: "%{record} tidak berisi data." },
  invalidField: {
    en: "%{record} has a missing or invalid “%{field}”.",
    id: "%{record} tidak memuat “%{field}” yang sah.",
  },
  unknownField: {
    en: "%{record} has an unknown field, “%{field}”.",
    id: "%{record} memuat kolom tak dikenal, “%{field}”.",
  },
  contradiction: {
    en: "%{record} has values that contradict each other.",
    id: "%{record} memuat nilai yang saling bertentangan.",
  },
  duplicateCode: {
    en: "%{record} repeats the ticket code %{value}.",
    id: "%{record} mengulang kode karcis %{value}.",
  },
  duplicateId: { en: "%{record} repeats the id %{value}.", id: "%{record} mengulang id %{value}." },
  tariffMissing: {
    en: "%{record} refers to a tariff that the backup lacks.",
    id: "%{record} merujuk tarif yang tidak ada di cadangan.",
  },
  sessionMissing: {
    en: "%{record} refers to a ticket that the backup lacks.",
    id: "%{record} merujuk karcis yang tidak ada di cadangan.",
  },
  noActiveTariff: {
    en: "This backup has no active tariff.",
    id: "Cadangan ini tidak punya tarif aktif.",
  },
} as const;

const erasing = {
  dangerGroup: { en: "Danger zone", id: "Zona bahaya" },
  erase: { en: "Delete all data", id: "Hapus semua data" },
  eraseHint: { en: "Returns to first-run setup", id: "Kembali ke pengaturan awal" },
  eraseTitle: { en: "Delete all data?", id: "Hapus semua data?" },
  eraseWarning: {
    en: "Every ticket, tariff and setting on this phone will be deleted. This cannot be undone.",
    id: "Semua karcis, tarif, dan pengaturan di HP ini akan dihapus dan tidak bisa dikembalikan.",
  },
  eraseWord: { en: "DELETE", id: "HAPUS" },
  eraseLabel: { en: "Type %{word} to confirm", id: "Ketik %{word} untuk melanjutkan" },
  erasing: { en: "Deleting…", id: "Menghapus…" },
  notScrubbed: {
    en: "The data is deleted, but traces may remain. Clear Priwit's storage in the phone's settings.",
    id: "Data terhapus, tetapi jejaknya mungkin tersisa. Hapus penyimpanan Priwit di setelan HP.",
  },
} as const;

export const backup = {
  ...exporting,
  ...importing,
  ...recordNames,
  ...refusals,
  ...erasing,
} as const satisfies Messages;
