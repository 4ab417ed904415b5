/** A polygon of about 390 ha at 60°N. */
export function createCircle(vertexCount) {
  const ring = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [24 + 0.02 * Math.cos(angle), 60 + 0.01 * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}
