export const SMALL_PHONE_VIEWPORT = { width: 360, height: 740 };
export const TABLET_VIEWPORT = { width: 820, height: 1180 };
