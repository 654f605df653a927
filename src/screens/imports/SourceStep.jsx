import { useState } from 'react';
import { View } from 'react-native';
import { IMPORT_FIELDS } from '@postreel/functions/domain/imports/fields';
import { assertFileSize } from '@postreel/functions/domain/imports/schemas';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { useProjectOptions } from '../../components/form/options';
import { PickerInput } from '../../components/form/PickerInput';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/errors';
import { ExampleTable } from './ExampleTable';
import { PasteSheet } from './PasteSheet';

const PROJECT_IN_EACH_ROW = { value: null, label: 'Named in each row' };

function formatFieldLabels(kind, isRequired) {
  return IMPORT_FIELDS[kind]
    .filter(field => field.isRequired === isRequired)
    .map(field => field.label)
    .join(', ');
}

/** `onChangeProject` is falsy where the screen was opened for one project. */
export const SourceStep = ({ target, pastedText, importer, onChangeProject, onPaste }) => {
  const { documentPicker } = useServices();
  const projectOptions = [PROJECT_IN_EACH_ROW, ...useProjectOptions()];
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const loadSource = source => importer.loadPreview({ ...target, source, options: {} });

  const chooseFile = async () => {
    const file = await documentPicker.pickDocument();
    if (file) {
      assertFileSize(file.size);
      await loadSource({ fileName: file.name, base64: await file.readBase64() });
    }
  };

  const submitPaste = ({ text }) => {
    onPaste(text);
    return loadSource({ text });
  };

  return (
    <ScrollContent gap={16}>
      <View className="gap-1">
        <Text variant="title" role="heading">
          Bring in your spreadsheet
        </Text>
        <Text color="muted">You see what will change before anything is saved.</Text>
      </View>
      <View className="gap-2">
        <ExampleTable kind={target.kind} />
        <Text variant="caption" color="muted">
          {`Needed: ${formatFieldLabels(target.kind, true)}. Optional: ${formatFieldLabels(target.kind, false)}. Your own column names and order work too.`}
        </Text>
      </View>
      {onChangeProject && (
        <Field label="Project">
          <PickerInput
            label="Project"
            valueText={projectOptions.find(option => option.value === target.projectId)?.label}
            onPress={() => setSheetName('project')}
          />
        </Field>
      )}
      {importer.error && (
        <Notice tone="danger" icon="error-outline" message={getErrorMessage(importer.error)} />
      )}
      <View className="gap-2">
        <Button
          label="Choose a file"
          icon="upload-file"
          isBusy={importer.isBusy}
          onPress={() => importer.runStep(chooseFile)}
        />
        <Button
          label="Paste cells"
          icon="content-paste"
          variant="secondary"
          isDisabled={importer.isBusy}
          onPress={() => setSheetName('paste')}
        />
        <Text variant="caption" color="muted" className="text-center">
          Excel (.xlsx) or CSV, up to 2,000 rows and 5 MB.
        </Text>
      </View>
      {sheetName === 'paste' && (
        <PasteSheet text={pastedText} onSubmit={submitPaste} onClose={closeSheet} />
      )}
      {sheetName === 'project' && (
        <OptionSheet
          title="Project"
          options={projectOptions}
          value={target.projectId}
          onSelect={onChangeProject}
          onClose={closeSheet}
        />
      )}
    </ScrollContent>
  );
};
