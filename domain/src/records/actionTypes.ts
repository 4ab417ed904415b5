export const ACTION_TYPES = ['finalFelling', 'thinning', 'cleaning', 'planting', 'salvageCutting', 'other'] as const;
