const MODULUS = 2 ** 32;

/** Repeatable choices: the same keys give the same sequence on every JavaScript engine. */
export function seededRandom(...keys: number[]) {
  let state = 0;
  const fraction = () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / MODULUS;
  };
  for (const key of keys) state = (fraction() * MODULUS) ^ key;

  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    fraction,
    below,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(choices: ArrayLike<T>) => choices[below(choices.length)] as T,
    /** The wait for a random event that comes once per `mean`. */
    wait: (mean: number) => -Math.log(1 - fraction()) * mean,
  };
}

export type Random = ReturnType<typeof seededRandom>;
