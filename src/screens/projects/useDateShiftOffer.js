import { useStore } from 'react-redux';
import { countDaysBetween } from '@postreel/functions/domain/dates';
import { formatCount } from '@postreel/functions/domain/format';
import { getOpenDatedRecords } from '@postreel/functions/domain/projects/updateProject';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { selectDocuments } from '../../store/sync/selectors';

/** Returns a function that asks whether the open due dates should follow a new `deliveryDate`. */
export function useDateShiftOffer(project) {
  const store = useStore();
  const confirm = useConfirm();
  return async deliveryDate => {
    const listRecords = collection => selectDocuments(store.getState(), collection, project.id);
    const dateCount = getOpenDatedRecords({
      nodes: listRecords('nodes'),
      deliveries: listRecords('deliveries'),
      tasks: listRecords('tasks'),
    }).length;
    const dayCount = countDaysBetween(project.deliveryDate, deliveryDate);
    const distance = `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'later' : 'earlier'}`;
    return (
      dateCount > 0 &&
      confirm({
        title: `Move ${formatCount(dateCount, 'open date')} too?`,
        message: `Delivery is now ${distance}. Unfinished episodes, branches and tasks, and deliveries that are pending or rejected, can move with it.`,
        confirmLabel: `Move ${distance}`,
        cancelLabel: 'Keep their dates',
      })
    );
  };
}
