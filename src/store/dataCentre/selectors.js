import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '../../utils/arrays';
import { selectHasSection } from '../members/selectors';
import { selectAllDocuments, selectDocument } from '../sync/selectors';

const selectAllAssets = state => selectAllDocuments(state, 'dataAssets');

export const selectDataAsset = (state, projectId, assetId) =>
  selectDocument(state, 'dataAssets', assetId, projectId);

export const selectDataAssets = createSelector([selectAllAssets], assets =>
  sortBy(assets, asset => asset.label.toLowerCase()),
);

/** The earliest due-back date comes first. */
export const selectCheckedOutAssets = createSelector(
  [selectAllAssets, state => selectHasSection(state, 'data_centre')],
  (assets, hasSection) =>
    sortBy(
      assets.filter(asset => hasSection && asset.custody),
      asset => asset.custody.dueBackDate,
    ),
);
