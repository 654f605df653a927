import { useState } from 'react';
import { useSelector } from 'react-redux';
import { canImport, IMPORT_KINDS } from '@postreel/functions/domain/imports/schemas';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectMember } from '../../store/members/selectors';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { useImport } from './useImport';

export const ImportScreen = ({ route: { params } }) => {
  const { kind, nodeId = null } = params;
  const member = useSelector(selectMember);
  const importer = useImport();
  const [projectId, setProjectId] = useState(params.projectId ?? null);
  const [pastedText, setPastedText] = useState('');
  if (!IMPORT_KINDS.includes(kind) || !canImport(member, kind)) {
    return <UnavailableScreen />;
  }

  return (
    <Screen title={`Import ${kind}`} backIcon="close">
      {importer.preview ? (
        <PreviewStep importer={importer} />
      ) : (
        <SourceStep
          target={{ kind, projectId, nodeId }}
          pastedText={pastedText}
          importer={importer}
          onChangeProject={!params.projectId && setProjectId}
          onPaste={setPastedText}
        />
      )}
    </Screen>
  );
};
