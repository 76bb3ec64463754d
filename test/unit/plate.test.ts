import * as fc from "fast-check";
import { parsePlate, plateProblem } from "@/rules/plate";

test.each([
  ["b 1234 xy", "B1234XY"],
  ["B-4821-KTA", "B4821KTA"],
  ["B.1234.XY", "B1234XY"],
  ["B\u00a01234 XY", "B1234XY"],
  ["\u202aB\u200b1234\u2013XY\u202c\r\n", "B1234XY"],
  ["1234-VII", "1234VII"],
  ["RI 1", "RI1"],
  ["AB 1234 XYZ 052", "AB1234XYZ052"],
])("%j is %s", (typed, plate) => {
  expect(parsePlate(typed)).toBe(plate);
});

test.each([
  ["", "plateEmpty"],
  ["-", "plateEmpty"],
  ["B12!4", "plateCharacters"],
  ["B 12 ß", "plateCharacters"],
  ["AB 1234 XYZ 05 28", "plateTooLong"],
])("%j is refused as %s", (typed, problem) => {
  expect([parsePlate(typed), plateProblem(typed)]).toEqual([null, problem]);
});

test("spacing and case never change a plate", () => {
  const separators = fc.constantFrom("", " ", "\t", ".", "-", "\u2014", "\u3000");
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{1,12}$/), separators, (plate, separator) => {
      expect(parsePlate([...plate.toLowerCase()].join(separator))).toBe(plate);
    }),
  );
});

test("any text gives a valid plate or none", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (typed) => {
      expect(parsePlate(typed) ?? "NONE").toMatch(/^[A-Z0-9]{1,12}$/);
    }),
  );
});
