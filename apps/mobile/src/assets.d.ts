declare module '*.otf' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const uri: string;
  export default uri;
}
