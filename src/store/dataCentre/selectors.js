import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { isAssetOverdue } from '@postreel/functions/domain/dataCentre/custody';
import { joinParts } from '@postreel/functions/domain/format';
import { includesText } from '../../utils/text';
import { selectToday } from '../clock/clockSlice';
import { selectHasSection, selectMemberName } from '../members/selectors';
import { selectAllDocuments, selectDocument, selectGroup } from '../sync/selectors';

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

/** `custody` is an asset's custody record or one of its history's events. */
export const selectHolderName = (state, custody) =>
  custody.holderUid ? selectMemberName(state, custody.holderUid) : custody.vendorName;

function matchesView(asset, view, today) {
  switch (view) {
    case 'all':
      return true;
    case 'overdue':
      return isAssetOverdue(asset, today);
    case 'checked_out':
      return Boolean(asset.custody);
    default:
      return asset.status === view;
  }
}

/**
 * The register by label, with overdue drives first. `filter` is `{ projectId, view, query }`, where
 * `view` is `all`, `overdue`, `checked_out` or a status.
 */
export const selectFilteredAssets = createSelector(
  [
    selectDataAssets,
    state => selectGroup(state, 'projects'),
    state => selectGroup(state, 'members'),
    selectToday,
    (state, filter) => filter,
  ],
  (assets, projectsById, membersById, today, { projectId, view, query }) => {
    const getSearchText = ({ label, location, custody, ...asset }) =>
      joinParts(
        label,
        location,
        projectsById[asset.projectId]?.name,
        membersById[custody?.holderUid]?.displayName,
        custody?.vendorName,
        custody?.docketNumber,
      );
    const matches = assets.filter(
      asset =>
        (!projectId || asset.projectId === projectId) &&
        matchesView(asset, view, today) &&
        (query === '' || includesText(getSearchText(asset), query)),
    );
    return sortBy(matches, asset => (isAssetOverdue(asset, today) ? 0 : 1));
  },
);
