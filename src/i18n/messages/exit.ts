import type { Messages } from "./types";

export const exit = {
  scanHint: { en: "Scan the ticket's QR", id: "Pindai QR di karcis" },
  typeHint: { en: "Type a plate or number", id: "Ketik plat atau nomor" },
  camera: { en: "Camera", id: "Kamera" },
  backToCamera: { en: "Back to the camera", id: "Kembali ke kamera" },
  torchOn: { en: "Turn torch on", id: "Nyalakan senter" },
  torchOff: { en: "Turn torch off", id: "Matikan senter" },
  foreign: { en: "Ticket not from this device", id: "Karcis bukan dari perangkat ini" },
  foreignHint: {
    en: "Check which attendant gave it, or search by plate.",
    id: "Tanyakan petugas yang memberikannya, atau cari platnya.",
  },
  notTicket: { en: "This QR is not a parking ticket", id: "QR ini bukan karcis parkir" },
  notTicketHint: {
    en: "Scan the QR printed on the ticket.",
    id: "Pindai QR yang tercetak di karcis.",
  },
  unreadable: { en: "The ticket could not be looked up", id: "Karcis gagal dicari" },
  unreadableHint: {
    en: "Scan it again. If this goes on, restart the app.",
    id: "Pindai lagi. Jika terus gagal, buka ulang aplikasi.",
  },
  askable: { en: "Scan tickets with the camera", id: "Pindai karcis dengan kamera" },
  askableHint: {
    en: "Priwit only reads the QR and keeps no picture. You can also type the code or plate below.",
    id: "Priwit hanya membaca QR dan tidak menyimpan gambar. Anda juga bisa mengetik kode atau plat di bawah.",
  },
  allowCamera: { en: "Allow camera", id: "Izinkan kamera" },
  blocked: { en: "Camera permission is off", id: "Izin kamera mati" },
  blockedHint: {
    en: "Type the code or plate below, or allow the camera in the phone's settings.",
    id: "Ketik kode atau plat di bawah, atau izinkan kamera di setelan HP.",
  },
  broken: { en: "The camera did not start", id: "Kamera tidak menyala" },
  brokenHint: {
    en: "Type the code or plate below. Another app may be using the camera.",
    id: "Ketik kode atau plat di bawah. Mungkin kamera sedang dipakai aplikasi lain.",
  },
} as const satisfies Messages;
