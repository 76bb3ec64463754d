import type { Messages } from "./types";

export const onSite = {
  vehicles: {
    en: { one: "%{total} vehicle", other: "%{total} vehicles" },
    id: "%{total} kendaraan",
  },
  noTicket: { en: "No ticket", id: "Tanpa karcis" },
  search: { en: "Ticket code or plate", id: "Kode karcis atau plat" },
  emptyTitle: { en: "No vehicles parked", id: "Tidak ada kendaraan terparkir" },
  emptyHint: {
    en: "Vehicles appear here from check-in until they leave.",
    id: "Kendaraan tampil di sini sejak masuk sampai keluar.",
  },
  noMatchTitle: { en: "No match", id: "Tidak ditemukan" },
  noMatchHint: {
    en: "Try part of the plate, or the ticket's number. For a vehicle that has left, type its whole plate or code on Exit.",
    id: "Coba sebagian plat, atau nomor karcisnya. Untuk kendaraan yang sudah pergi, ketik plat atau kode lengkapnya di Keluar.",
  },
} as const satisfies Messages;
