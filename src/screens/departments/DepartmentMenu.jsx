import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { departmentNameSchema } from '@postreel/functions/domain/projects/schemas';
import { Avatar } from '../../components/Avatar';
import { useTeamOptions } from '../../components/form/options';
import { TextFormSheet } from '../../components/form/TextFormSheet';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { showError } from '../../components/toasts';
import { useMutation } from '../../components/useMutation';
import { submitMutation } from '../../store/sync/thunks';
import { useDepartmentChange } from './useDepartmentChange';

const NO_LEAD_OPTION = { value: null, label: 'No lead', leading: <Avatar uid={null} /> };

/** The sheets that set the lead of `department`, rename it or remove it. It shows while that is set. */
export const DepartmentMenu = ({ scope, department, onClose }) => {
  const dispatch = useDispatch();
  const applyMutation = useMutation();
  const changeDepartments = useDepartmentChange(scope);
  const teamOptions = useTeamOptions(scope.projectId);
  const [editor, setEditor] = useState(null);
  const closeEditor = () => setEditor(null);
  const payload = { ...scope, department: editor?.name };

  if (department) {
    const actions = [
      {
        label: 'Choose lead',
        icon: 'person-outline',
        description: department.record
          ? 'The lead can update its progress'
          : 'For every episode and branch here',
        onPress: () => setEditor({ ...department, type: 'lead' }),
      },
      { label: 'Rename', icon: 'edit', onPress: () => setEditor({ ...department, type: 'name' }) },
      {
        label: 'Remove',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => changeDepartments([department.name], []).catch(showError),
      },
    ];
    return <ActionSheet title={department.name} actions={actions} onClose={onClose} />;
  }
  if (editor?.type === 'lead') {
    return (
      <OptionSheet
        title={`Lead of ${editor.name}`}
        options={[NO_LEAD_OPTION, ...teamOptions]}
        value={editor.leadUid}
        onSelect={leadUid => applyMutation('setDepartmentLead', { ...payload, leadUid })}
        onClose={closeEditor}
      />
    );
  }
  return (
    editor && (
      <TextFormSheet
        title={`Rename ${editor.name}`}
        name="name"
        label="Name"
        schema={departmentNameSchema}
        initialValue={editor.name}
        onSave={name => dispatch(submitMutation('renameDepartment', { ...payload, name }))}
        onClose={closeEditor}
      />
    )
  );
};
