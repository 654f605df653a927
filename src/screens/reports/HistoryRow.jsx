import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { NO_DATA_TEXT } from '@postreel/functions/domain/reports/blocks';
import { ALL_PROJECTS_LABEL } from '@postreel/functions/domain/reports/describeReport';
import { REPORT_TYPE_LABELS } from '@postreel/functions/domain/reports/schemas';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { selectToday } from '../../store/clock/clockSlice';
import { selectProject } from '../../store/projects/selectors';
import { deleteReport, downloadReport } from '../../store/reports/thunks';
import { useColors } from '../../theme/useColors';
import { formatDateRange } from '../../utils/dateRanges';
import { formatInstant } from '../../utils/formatInstant';
import { REPORT_TYPE_DETAILS } from './reportTypes';
import { useShareFile } from './useShareFile';

const DELETE_QUESTION = {
  title: 'Delete this export?',
  message: 'Copies that you already shared stay where they are.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export const HistoryRow = ({ report }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const shareFile = useShareFile();
  const colors = useColors();
  const today = useSelector(selectToday);
  const project = useSelector(state => selectProject(state, report.projectId));
  const [isBusy, setIsBusy] = useState(false);
  const { icon, tone } = REPORT_TYPE_DETAILS[report.type];
  const title = joinParts(REPORT_TYPE_LABELS[report.type], report.format.toUpperCase());
  const subject = report.projectId === NO_PROJECT ? ALL_PROJECTS_LABEL : project?.name;
  const period = formatDateRange(report, today);
  const description = joinParts(subject, period);

  const runAction = async action => {
    setIsBusy(true);
    await action().catch(showError);
    setIsBusy(false);
  };

  const shareReport = async () => shareFile(await dispatch(downloadReport(report.id)));

  const confirmDeletion = async () => {
    if (await confirm(DELETE_QUESTION)) {
      await runAction(async () => {
        await dispatch(deleteReport(report.id));
        showToast('Export deleted');
      });
    }
  };

  return (
    <Card className="flex-row items-center pr-1">
      <Touchable
        label={`Share ${title}, ${description}`}
        isDisabled={isBusy}
        onPress={() => runAction(shareReport)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 pr-2"
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" numberOfLines={1}>
            {subject}
          </Text>
          <Text variant="small" color="muted">
            {joinParts(period, !report.rowCount && NO_DATA_TEXT)}
          </Text>
          <Text variant="small" color="muted">
            {`Exported ${formatInstant(report.createdAt, today)}`}
          </Text>
        </View>
        {isBusy ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="ios-share" size={20} color="primary" />
        )}
      </Touchable>
      <IconButton
        icon="delete-outline"
        label={`Delete ${title}, ${description}`}
        color="muted"
        isDisabled={isBusy}
        onPress={confirmDeletion}
      />
    </Card>
  );
};
