/** Metro turns an imported asset into its numeric id. */
declare module "*.wav" {
  const assetId: number;
  export default assetId;
}
