export interface Random {
  /** From `min` up to, but not including, `max`. */
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
}

/** A repeatable sequence, from the Park-Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function getNumber(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  }

  return { getNumber, getBoolean: (probability) => getNumber(0, 1) < probability };
}
