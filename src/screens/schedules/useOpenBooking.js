import { useNavigation } from '@react-navigation/native';

export function useOpenBooking() {
  const navigation = useNavigation();
  return ({ id, projectId }) => navigation.navigate('Booking', { projectId, bookingId: id });
}
