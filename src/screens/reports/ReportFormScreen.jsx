import { useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { canCoordinate, hasReportAction } from '@postreel/functions/domain/permissions';
import { ALL_PROJECTS_LABEL } from '@postreel/functions/domain/reports/describeReport';
import {
  canIncludeQcReasons,
  REPORT_TYPE_LABELS,
  reportRequestSchema,
} from '@postreel/functions/domain/reports/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { selectToday } from '../../store/clock/clockSlice';
import { selectMember } from '../../store/members/selectors';
import { selectProjects } from '../../store/projects/selectors';
import { selectProjectRange } from '../../store/reports/selectors';
import { getMonthRange } from '../../utils/dateRanges';
import { getProjectOption } from '../projects/getProjectOption';
import { getLastSevenDays, PeriodField } from './PeriodField';
import { REPORT_TYPE_DETAILS } from './reportTypes';

/** Includes archived projects, whose hours and deliveries can still be reported. */
function useReportProjectOptions() {
  const projects = useSelector(selectProjects);
  return useMemo(
    () => [
      { value: null, label: ALL_PROJECTS_LABEL, description: 'Every project that you can open' },
      ...projects.map(getProjectOption),
    ],
    [projects],
  );
}

function getDefaultRange(type, today, projectRange) {
  if (type === 'project_status') {
    return getLastSevenDays(today);
  }
  return (type !== 'hours' && projectRange) || getMonthRange(today);
}

export const ReportFormScreen = ({ navigation, route }) => {
  const { type, projectId = null } = route.params;
  const member = useSelector(selectMember);
  const today = useSelector(selectToday);
  const projectRange = useSelector(state => selectProjectRange(state, projectId));
  const projectOptions = useReportProjectOptions();
  const range = getDefaultRange(type, today, projectRange);

  const form = useValidatedForm({
    schema: reportRequestSchema,
    defaultValues: { type, projectId, ...range, note: '', hasQcReasons: false },
    onSubmit: request => {
      // The values have been used, so leaving the form after the preview needs no confirmation.
      form.reset(request);
      navigation.navigate('ReportPreview', { request });
    },
  });

  return (
    <FormScreen
      form={form}
      title={REPORT_TYPE_LABELS[type]}
      submitLabel={hasReportAction(member, 'preview') ? 'Preview' : 'Continue'}
    >
      {type === 'hours' && !canCoordinate(member) && (
        <Notice message="This report holds your own hours only." />
      )}
      <SelectField name="projectId" label="Project" options={projectOptions} />
      <PeriodField hint={REPORT_TYPE_DETAILS[type].periodHint} />
      <TextField
        name="note"
        label="Covering note"
        hint="Shown at the top of the PDF and the shared text."
        isOptional
        multiline
      />
      {canIncludeQcReasons(type) && (
        <Controller
          name="hasQcReasons"
          render={({ field }) => (
            <RowGroup>
              <SwitchRow
                title="Include QC reasons"
                subtitle="Why each rejected delivery failed"
                value={field.value}
                onChange={field.onChange}
              />
            </RowGroup>
          )}
        />
      )}
    </FormScreen>
  );
};
