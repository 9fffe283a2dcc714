declare module "*.ttf" {
  /** An asset's number on phones, and its URL on the web. */
  const asset: string;
  export default asset;
}

declare module "*.woff2" {
  const url: string;
  export default url;
}
