/** Luck that is the same on every run: the Park-Miller generator. */
export function createChance() {
  const modulus = 2 ** 31 - 1;
  let state = 20_260_101;
  const next = () => (state = (state * 48_271) % modulus) / modulus;
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  return {
    between,
    happens: (likelihood) => next() < likelihood,
    oneOf: (list) => list[between(0, list.length - 1)],
  };
}
