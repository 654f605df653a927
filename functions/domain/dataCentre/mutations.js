export { createDataAsset, deleteDataAsset, updateDataAsset } from './assetMutations.js';
export { checkInDataAsset, checkOutDataAsset, setDueBackDate } from './custodyMutations.js';
