import { killAtRandom } from "./killAtRandom";

test("kills during check-in, payment and restore lose no confirmed write", async () => {
  const { confirmedWrites, ...tally } = await killAtRandom({ kills: 9, seed: 1 });

  expect(confirmedWrites).toBeGreaterThanOrEqual(9);
  expect(tally).toEqual({ kills: 9, lostWrites: 0, unsoundDatabases: 0, halfDoneRestores: 0 });
});
