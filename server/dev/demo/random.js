const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that demo and benchmark data are the same on every run. */
export function createRandom(seed) {
  let state = seed;

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    nextFraction,
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
    /** A whole number from an exponential distribution: mostly small, with a long tail. */
    nextSkewedInteger: (mean, max) => Math.min(Math.floor(-mean * Math.log(nextFraction())), max),
    pickItem: (items) => items[Math.floor(nextFraction() * items.length)],
  };
}
