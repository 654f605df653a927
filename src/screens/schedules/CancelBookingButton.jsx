import { useState } from 'react';
import { Button } from '../../components/Button';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { showToast } from '../../components/toasts';
import { useMutation } from '../../components/useMutation';

const CANCEL_QUESTION = {
  title: 'Cancel this booking?',
  message: 'The time becomes free for others, and anyone it names is told.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep booking',
  isDestructive: true,
};

export const CancelBookingButton = ({ booking, onConfirm }) => {
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const [isChoosingScope, setIsChoosingScope] = useState(false);

  const cancelBooking = async includesLaterRepeats => {
    const payload = { projectId: booking.projectId, bookingId: booking.id, includesLaterRepeats };
    // The screen closes first, or it would report its own booking as unavailable.
    onConfirm();
    if (await applyMutation('cancelBooking', payload)) {
      showToast(includesLaterRepeats ? 'Bookings cancelled' : 'Booking cancelled');
    }
  };

  const handlePress = async () => {
    if (booking.seriesId) {
      setIsChoosingScope(true);
    } else if (await confirm(CANCEL_QUESTION)) {
      await cancelBooking(false);
    }
  };

  const scopeActions = [
    { label: 'Cancel only this one', icon: 'event-busy', onPress: () => cancelBooking(false) },
    { label: 'Cancel this and later ones', icon: 'repeat', onPress: () => cancelBooking(true) },
  ].map(action => ({ ...action, isDestructive: true }));

  return (
    <>
      <Button label="Cancel booking" variant="danger" onPress={handlePress} />
      {isChoosingScope && (
        <ActionSheet
          title="This booking repeats"
          actions={scopeActions}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </>
  );
};
