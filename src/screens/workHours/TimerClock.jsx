import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { Text } from '../../components/Text';
import { getServerNow } from '../../store/clock/clockSlice';

const SECOND_MS = 1000;

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

function formatElapsedTime(elapsedMs) {
  const seconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** The time since `startedAt`, or zero without it. It ticks only while its screen is in front. */
export const TimerClock = ({ startedAt }) => {
  const store = useStore();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(() => getServerNow(store.getState()));

  useEffect(() => {
    if (!startedAt || !isFocused) {
      return undefined;
    }
    const readClock = () => setNow(getServerNow(store.getState()));
    readClock();
    const interval = setInterval(readClock, SECOND_MS);
    return () => clearInterval(interval);
  }, [store, startedAt, isFocused]);

  return (
    <Text variant="figure" color={startedAt ? 'text' : 'muted'} style={styles.digits}>
      {formatElapsedTime(startedAt ? now - startedAt : 0)}
    </Text>
  );
};
