import { describeRates } from "@/i18n/feeText";
import { CATALOGUE } from "@/i18n/translate";
import { wordingFor } from "@/i18n/wording";
import { defaultTariffs } from "@/rules/tariff";

const en = wordingFor({ language: "en", currency: "IDR" });
const id = wordingFor({ language: "id", currency: "IDR" });

const spaced = (text) => text.replaceAll("\u00a0", " ");

test("each message has the same slots in both languages", () => {
  const slots = (phrase) => [...new Set(JSON.stringify(phrase).match(/%\{\w+\}/g))].sort();
  for (const [key, message] of Object.values(CATALOGUE).flatMap(Object.entries)) {
    expect([key, slots(message.id)]).toEqual([key, slots(message.en)]);
  }
});

test.each([
  [0, "0 min", "0 mnt"],
  [60, "1 h", "1 jam"],
  [150, "2 h 30 min", "2 jam 30 mnt"],
  [1501, "1 d 1 h 1 min", "1 hari 1 jam 1 mnt"],
])("%d minutes are %s", (minutes, english, indonesian) => {
  expect([en.duration(minutes), id.duration(minutes)].map(spaced)).toEqual([english, indonesian]);
});

test("a time gets its date once it is on another local day", () => {
  expect(en.timeBeside("2026-03-12T16:59:00Z", "2026-03-12T01:00:00Z")).toBe("23:59");
  expect(en.timeBeside("2026-03-12T16:59:00Z", "2026-03-12T17:00:00Z")).toBe("12/03/2026 23:59");
});

test("a tariff is summed up in one line", () => {
  const [motorbike] = defaultTariffs({ motorbike: "Motor", car: "Mobil" });
  expect(spaced(describeRates({ ...motorbike, dailyCap: 9000 }, id))).toBe(
    "1 jam Rp 2.000, +Rp 1.000/jam, maks Rp 9.000/hari",
  );
  expect(spaced(describeRates({ ...motorbike, flatFee: true }, id))).toBe("Sekali parkir Rp 2.000");
});

test("typed text is not read as a pattern", () => {
  expect(en.t("checkIn.subtitle", { total: 3, site: "$& %{total} {{x}}" })).toBe(
    "3 on site · $& %{total} {{x}}",
  );
});
