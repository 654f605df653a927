import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getUpcomingFilters } from '@postreel/functions/domain/schedules/resources';
import { AddButton } from '../../components/AddButton';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { useMutation } from '../../components/useMutation';
import { selectToday } from '../../store/clock/clockSlice';
import { selectCanCoordinate } from '../../store/members/selectors';
import { getLocalInstant } from '../../store/schedules/localTime';
import {
  getBusyIntervalsRequest,
  getWeekBusyIntervalsRequest,
  RESOURCES_REQUEST,
} from '../../store/schedules/requests';
import { selectResources } from '../../store/schedules/selectors';
import { useSubscription } from '../../store/sync/useSubscription';
import { ResourceCard } from './ResourceCard';
import { ResourceFormSheet } from './ResourceFormSheet';

/** With the `isCreating` or `refusedEntryId` param it opens on the form for a new room. */
export const ResourcesScreen = ({ route: { params = {} } }) => {
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const today = useSelector(selectToday);
  const resources = useSelector(selectResources);
  const canCoordinate = useSelector(selectCanCoordinate);
  const [{ sheetName, resource, refusedEntryId }, setSelection] = useState(() =>
    canCoordinate && (params.isCreating || params.refusedEntryId)
      ? { sheetName: 'form', refusedEntryId: params.refusedEntryId }
      : {},
  );
  const status = useSubscription(RESOURCES_REQUEST);
  // The selected room's upcoming bookings decide whether it can be removed.
  useSubscription(
    getWeekBusyIntervalsRequest(today),
    resource && getBusyIntervalsRequest(getUpcomingFilters(resource.id, getLocalInstant(today))),
  );

  const closeSheet = () => setSelection({ resource });
  const openActions = item => setSelection({ sheetName: 'actions', resource: item });
  const openForm = item => setSelection({ sheetName: 'form', resource: item });
  const createAction = { label: 'New room', onPress: () => openForm() };

  const removeResource = async () => {
    const isConfirmed = await confirm({
      title: `Remove ${resource.name}?`,
      message: 'Nobody can book it afterwards. Its past bookings stay, under “Removed room”.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await applyMutation('deleteResource', { resourceId: resource.id });
    }
  };

  const roomActions = [
    { label: 'Edit room', icon: 'edit', onPress: () => openForm(resource) },
    { label: 'Remove room', icon: 'delete-outline', isDestructive: true, onPress: removeResource },
  ];

  return (
    <Screen title="Rooms">
      <List
        items={resources}
        renderItem={({ item }) => (
          <ResourceCard resource={item} onOpenActions={canCoordinate ? openActions : null} />
        )}
        placeholder={
          <Placeholder
            status={status}
            icon="meeting-room"
            title="No rooms yet"
            message="The suites, theatres and booths that your studio books appear here."
            action={canCoordinate && createAction}
          />
        }
      />
      {canCoordinate && resources.length > 0 && <AddButton {...createAction} />}
      {sheetName === 'actions' && (
        <ActionSheet title={resource.name} actions={roomActions} onClose={closeSheet} />
      )}
      {sheetName === 'form' && (
        <ResourceFormSheet
          resource={resource}
          refusedEntryId={refusedEntryId}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};
