import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { DepartmentMenu } from './DepartmentMenu';
import { DepartmentRow } from './DepartmentRow';
import { DepartmentsSheet } from './DepartmentsSheet';
import { EmptyTeamNotice } from './EmptyTeamNotice';
import { useCanSetPercent } from './useCanSetPercent';

export const DepartmentsSection = ({ project, node, departments, canManage, onEditPercent }) => {
  const canSetPercent = useCanSetPercent(project.id);
  const [isEditing, setIsEditing] = useState(false);
  const [menuDepartment, setMenuDepartment] = useState(null);
  const scope = { projectId: project.id, nodeId: node?.id ?? project.id };
  const hasDepartments = departments.length > 0;
  const openEditor = () => setIsEditing(true);
  const editAction = { label: 'Edit', accessibilityLabel: 'Edit departments', onPress: openEditor };

  return (
    <View>
      <SectionHeader title="Departments" action={canManage && hasDepartments && editAction} />
      {canManage && !node && hasDepartments && project.memberIds.length <= 1 && (
        <EmptyTeamNotice projectId={project.id} />
      )}
      {hasDepartments ? (
        <RowGroup>
          {departments.map(department => (
            <DepartmentRow
              key={department.name}
              department={department}
              onEditPercent={
                canSetPercent(department.record) && (() => onEditPercent(department.record))
              }
              onOpenMenu={canManage && (() => setMenuDepartment(department))}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <EmptyState
            icon="groups"
            title="No departments yet"
            message="Progress is tracked by department, such as Edit or Sound."
            action={canManage && { label: 'Add departments', onPress: openEditor }}
          />
        </Card>
      )}
      {isEditing && (
        <DepartmentsSheet
          scope={scope}
          project={project}
          names={departments.map(department => department.name)}
          onClose={() => setIsEditing(false)}
        />
      )}
      <DepartmentMenu
        scope={scope}
        department={menuDepartment}
        onClose={() => setMenuDepartment(null)}
      />
    </View>
  );
};
