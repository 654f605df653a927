import { useWatch } from 'react-hook-form';
import { ROLE_LABELS, SECTION_LABELS } from '@postreel/functions/domain/labels';
import { ChoiceField } from '../../components/form/ChoiceField';
import { getLabelOptions } from '../../components/form/options';
import { ProjectAccessField } from './ProjectAccessField';

const ROLE_HINTS = {
  member: 'Works on tasks, logs hours, chats and ticks checklists.',
  coordinator: 'Also creates projects, deliveries, tasks and bookings.',
  admin: 'Has every project, section and report, and manages members.',
};

const REPORT_ACTION_LABELS = {
  preview: 'Preview',
  export_pdf: 'Export PDF',
  export_csv: 'Export CSV',
};

export const AccessFields = ({ onRoleChange }) => {
  const role = useWatch({ name: 'role' });
  return (
    <>
      <ChoiceField
        name="role"
        label="Role"
        hint={ROLE_HINTS[role]}
        options={getLabelOptions(ROLE_LABELS)}
        onChange={onRoleChange}
      />
      {role !== 'admin' && (
        <>
          <ProjectAccessField />
          <ChoiceField
            name="sections"
            label="Studio sections"
            isMultiple
            options={getLabelOptions(SECTION_LABELS)}
          />
          <ChoiceField
            name="reportActions"
            label="Reports"
            isMultiple
            options={getLabelOptions(REPORT_ACTION_LABELS)}
          />
        </>
      )}
    </>
  );
};
