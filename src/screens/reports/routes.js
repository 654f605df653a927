import { canUseReports } from '@postreel/functions/domain/reports/access';
import { ReportFormScreen } from './ReportFormScreen';
import { ReportPreviewScreen } from './ReportPreviewScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportsRoutes = [
  { name: 'Reports', component: ReportsScreen, path: 'reports', isPermitted: canUseReports },
  { name: 'ReportForm', component: ReportFormScreen, isPermitted: canUseReports },
  { name: 'ReportPreview', component: ReportPreviewScreen, isPermitted: canUseReports },
];
