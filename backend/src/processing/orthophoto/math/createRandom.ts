/** Park–Miller generator of values in (0, 1). A fixed seed makes the same photos give the same orthophoto. */
export function createRandom(seed = 1): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
