import type { InputProblem } from "@/rules/inputs";
import type { Messages } from "./types";

export const input = {
  plateEmpty: { en: "Type the plate number.", id: "Ketik plat nomor." },
  plateCharacters: {
    en: "A plate has only letters and digits.",
    id: "Plat hanya berisi huruf dan angka.",
  },
  plateTooLong: { en: "A plate has at most 12 characters.", id: "Plat paling banyak 12 karakter." },
  required: { en: "Fill this in.", id: "Wajib diisi." },
  tooLong: { en: "This is too long. Shorten it.", id: "Terlalu panjang. Persingkat." },
  amountUnclear: {
    en: "Type a whole amount, such as 5000, with no decimals or minus.",
    id: "Ketik jumlah bulat, misalnya 5000, tanpa desimal atau minus.",
  },
  amountTooLarge: {
    en: "An amount has at most nine digits.",
    id: "Jumlah paling banyak sembilan angka.",
  },
  minutesUnclear: { en: "Type whole minutes, such as 60.", id: "Ketik menit bulat, misalnya 60." },
  minutesTooLarge: {
    en: "At most a year: 525600 minutes.",
    id: "Paling lama setahun: 525600 menit.",
  },
  atLeastOne: { en: "This must be 1 or more.", id: "Harus 1 atau lebih." },
  prefix: { en: "Use 2 to 4 letters, A to Z.", id: "Gunakan 2 sampai 4 huruf, A sampai Z." },
} as const satisfies Messages<InputProblem>;
