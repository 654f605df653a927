import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatDeliveryCount } from '@postreel/functions/domain/deliveries/describeDelivery';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { BottomInsetContext } from '../../components/Screen';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toasts';
import { submitMutation } from '../../store/sync/thunks';
import { listBulkEdits } from './bulkEdits';
import { formatTitleList } from './deliveryText';

/** `deliveries` are those on screen. A selected delivery that a filter hides is never changed. */
export const SelectionBar = ({ projectId, deliveries, selection }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const bottomInset = useContext(BottomInsetContext);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openEdit, setOpenEdit] = useState(null);
  const selectedDeliveries = deliveries.filter(({ id }) => selection.selectedIds.has(id));
  const selectedCount = selectedDeliveries.length;

  const applyEdit = async (edit, values) => {
    const isConfirmed = await confirm({
      title: edit.formatQuestion(values),
      message: formatTitleList(edit.deliveries),
      confirmLabel: edit.label,
      isDestructive: edit.isDestructive,
    });
    if (isConfirmed) {
      const deliveryIds = edit.deliveries.map(delivery => delivery.id);
      const payload = { projectId, deliveryIds, ...edit.buildPayload(values) };
      await dispatch(submitMutation(edit.mutationName, payload));
      showToast(
        `${formatDeliveryCount(deliveryIds.length)} ${edit.isDestructive ? 'deleted' : 'updated'}`,
      );
      selection.endSelection();
    }
  };

  const buildAction = edit => ({
    ...edit,
    description:
      edit.deliveries.length < selectedCount &&
      `Applies to ${edit.deliveries.length} of the ${selectedCount}`,
    onPress: () => (edit.Sheet ? setOpenEdit(edit) : applyEdit(edit).catch(showError)),
  });

  return (
    <View
      className="flex-row items-center gap-2 border-t border-border bg-surface pl-1.5 pr-4 pt-2"
      style={{ paddingBottom: bottomInset + 8 }}
    >
      <IconButton icon="close" label="Stop selecting" onPress={selection.endSelection} />
      <Text
        variant="strong"
        role="status"
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >{`${selectedCount} selected`}</Text>
      <Button
        variant="link"
        label={selection.hasDeliveries(deliveries) ? 'None' : 'All'}
        accessibilityLabel={selection.hasDeliveries(deliveries) ? 'Select none' : 'Select all'}
        onPress={() => selection.toggleDeliveries(deliveries)}
      />
      <Button label="Change" isDisabled={selectedCount === 0} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionSheet
          title={`Change ${formatDeliveryCount(selectedCount)}`}
          actions={listBulkEdits(selectedDeliveries).map(buildAction)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {openEdit && (
        <openEdit.Sheet
          title={openEdit.label}
          submitLabel="Continue"
          onSubmit={values => applyEdit(openEdit, values)}
          onClose={() => setOpenEdit(null)}
        />
      )}
    </View>
  );
};
