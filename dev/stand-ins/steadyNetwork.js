/** A network that is always there. The fault switches take it away. */
export const steadyNetwork = {
  watch(onConnected) {
    onConnected(true);
    return () => {};
  },
};
