import { hasSection } from '@postreel/functions/domain/permissions';
import { CheckOutScreen } from './CheckOutScreen';
import { DataAssetFormScreen } from './DataAssetFormScreen';
import { DataAssetScreen } from './DataAssetScreen';
import { DataCentreScreen } from './DataCentreScreen';

const isPermitted = member => hasSection(member, 'data_centre');

export const dataCentreRoutes = [
  { name: 'DataCentre', component: DataCentreScreen, path: 'data-centre', isPermitted },
  {
    name: 'DataAsset',
    component: DataAssetScreen,
    path: 'data-centre/:projectId/:assetId',
    isPermitted,
  },
  { name: 'DataAssetForm', component: DataAssetFormScreen, isPermitted },
  { name: 'DataAssetCheckOut', component: CheckOutScreen, isPermitted },
];
