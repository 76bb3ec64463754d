import type { Messages } from "./types";

export const reports = {
  heading: { en: "Parking report", id: "Laporan parkir" },
  period: { en: "Period", id: "Periode" },
  today: { en: "Today", id: "Hari ini" },
  yesterday: { en: "Yesterday", id: "Kemarin" },
  thisMonth: { en: "This month", id: "Bulan ini" },
  custom: { en: "Custom", id: "Pilih tanggal" },
  from: { en: "From", id: "Dari" },
  to: { en: "To", id: "Sampai" },
  type: { en: "Vehicle type", id: "Jenis kendaraan" },
  allTypes: { en: "All types", id: "Semua jenis" },

  vehiclesIn: { en: "Vehicles in", id: "Kendaraan masuk" },
  vehiclesOut: { en: "Vehicles out", id: "Kendaraan keluar" },
  stillParked: { en: "Still parked", id: "Masih terparkir" },
  voided: { en: "Voided", id: "Dibatalkan" },
  revenue: { en: "Revenue", id: "Pendapatan" },
  revenuePerType: { en: "Revenue per type", id: "Pendapatan per jenis" },
  sessions: { en: "Sessions", id: "Daftar parkir" },
  emptyTitle: { en: "No sessions in this period", id: "Tidak ada parkir pada periode ini" },
  emptyHint: {
    en: "Choose other dates or another vehicle type.",
    id: "Pilih tanggal atau jenis kendaraan lain.",
  },

  printSummary: { en: "Print summary", id: "Cetak rekap" },
  summary: { en: "Summary", id: "Rekap" },
  printedAt: { en: "Printed", id: "Dicetak" },

  exportExcel: { en: "Export Excel", id: "Ekspor Excel" },
  exporting: { en: "Making the Excel file", id: "Membuat berkas Excel" },
  exportFailed: { en: "The report was not exported", id: "Laporan gagal diekspor" },
  exportedAt: { en: "Exported", id: "Diekspor" },
  tooManyRows: {
    en: "This period has %{rows} sessions, and an Excel sheet holds %{limit}. Choose a shorter period.",
    id: "Periode ini berisi %{rows} data parkir, sedangkan Excel hanya memuat %{limit}. Pilih periode yang lebih pendek.",
  },

  ticketCode: { en: "Ticket code", id: "Kode karcis" },
  plate: { en: "Plate", id: "Plat nomor" },
  state: { en: "State", id: "Status" },
  entryAt: { en: "Entry time", id: "Waktu masuk" },
  exitAt: { en: "Exit time", id: "Waktu keluar" },
  minutes: { en: "Minutes", id: "Menit" },
  fee: { en: "Fee", id: "Biaya" },
  received: { en: "Received", id: "Diterima" },
  lostTicket: { en: "Lost ticket", id: "Karcis hilang" },
  yes: { en: "Yes", id: "Ya" },
  note: { en: "Note", id: "Catatan" },
  voidedAt: { en: "Void time", id: "Waktu batal" },
  voidReason: { en: "Void reason", id: "Alasan batal" },
} as const satisfies Messages;
