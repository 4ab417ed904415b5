export function getPointDraftKey(compartmentId: string): string {
  return `compartmentBoundary/${compartmentId}`;
}

export function getSplitDraftKey(compartmentId: string): string {
  return `compartmentSplit/${compartmentId}`;
}
