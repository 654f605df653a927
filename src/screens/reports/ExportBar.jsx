import { useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { canExportFormat } from '@postreel/functions/domain/reports/access';
import { REPORT_FORMATS } from '@postreel/functions/domain/reports/schemas';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { BottomInsetContext } from '../../components/Screen';
import { showError } from '../../components/toasts';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/errors';
import { selectMember } from '../../store/members/selectors';
import { exportReport } from '../../store/reports/thunks';
import { useShareFile } from './useShareFile';

/** `text` is the report's short version, or undefined while there is no preview. */
export const ExportBar = ({ request, text }) => {
  const dispatch = useDispatch();
  const { share } = useServices();
  const shareFile = useShareFile();
  const bottomInset = useContext(BottomInsetContext);
  const member = useSelector(selectMember);
  const [busyFormat, setBusyFormat] = useState(null);
  const [error, setError] = useState(null);
  // A failed export keeps its id, so that trying again adds one entry to the history, not two.
  const reportIdsByFormat = useRef({}).current;
  const formats = REPORT_FORMATS.filter(format => canExportFormat(member, format));

  const exportFile = async format => {
    reportIdsByFormat[format] ??= createId();
    setBusyFormat(format);
    setError(null);
    try {
      const reportId = reportIdsByFormat[format];
      await shareFile(await dispatch(exportReport({ reportId, request, format })));
      reportIdsByFormat[format] = null;
    } catch (exportError) {
      setError(exportError);
    }
    setBusyFormat(null);
  };

  return (
    <View
      className="gap-1 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: bottomInset + 4 }}
    >
      {error && <Notice tone="danger" icon="error-outline" message={getErrorMessage(error)} />}
      <View className="flex-row gap-3">
        {formats.map((format, index) => (
          <Button
            key={format}
            label={`Export ${format.toUpperCase()}`}
            variant={index === 0 ? 'primary' : 'secondary'}
            isBusy={busyFormat === format}
            isDisabled={busyFormat !== null}
            className="flex-1"
            onPress={() => exportFile(format)}
          />
        ))}
      </View>
      {text === undefined ? (
        <View className="h-1" />
      ) : (
        <Button
          label="Share as text"
          icon="chat"
          variant="link"
          onPress={() => share.shareText(text).catch(showError)}
        />
      )}
    </View>
  );
};
