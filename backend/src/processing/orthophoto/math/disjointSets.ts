/** Creates a disjoint-set forest. Each entry is a node's parent or, for a root, the negated size of its set. */
export function createDisjointSets(nodeCount: number): Int32Array {
  return new Int32Array(nodeCount).fill(-1);
}

export function findRoot(parents: Int32Array, node: number): number {
  let root = node;
  while (parents[root] >= 0) root = parents[root];
  return root;
}

export function mergeSets(parents: Int32Array, firstNode: number, secondNode: number): void {
  const firstRoot = findRoot(parents, firstNode);
  const secondRoot = findRoot(parents, secondNode);
  if (firstRoot === secondRoot) return;
  const largerRoot = parents[firstRoot] < parents[secondRoot] ? firstRoot : secondRoot;
  const smallerRoot = firstRoot + secondRoot - largerRoot;
  parents[largerRoot] += parents[smallerRoot];
  parents[smallerRoot] = largerRoot;
}
