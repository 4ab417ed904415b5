declare module '*.pbf' {
  const assetModule: number | string;
  export default assetModule;
}

declare module '*.png' {
  const imageSource: import('react-native').ImageSourcePropType;
  export default imageSource;
}

declare module '*.jpg' {
  const imageSource: import('react-native').ImageSourcePropType;
  export default imageSource;
}
