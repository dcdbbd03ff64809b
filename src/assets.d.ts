declare module '*.receipt' {
  const asset: number;
  export default asset;
}
