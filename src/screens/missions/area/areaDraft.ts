/** The key of the drawn flight area's draft, which the planner deletes once the flight is saved. */
export function getAreaDraftKey(propertyId: string): string {
  return `flightArea/${propertyId}`;
}
