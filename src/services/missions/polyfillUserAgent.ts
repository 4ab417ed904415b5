// exifr calls navigator.userAgent.includes while it loads, and React Native's navigator has no userAgent.
if (typeof navigator === 'object' && !navigator.userAgent) Object.assign(navigator, { userAgent: 'ReactNative' });
