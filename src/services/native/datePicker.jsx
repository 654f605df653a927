import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

const Picker = ({ mode, value, onChange, onDismiss }) => {
  // Android resets its open dialog whenever a handler changes, so the handlers must be stable.
  const handlersRef = useRef(null);
  useLayoutEffect(() => {
    handlersRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback((event, date) => handlersRef.current.onChange(date), []);
  const handleDismiss = useCallback(() => handlersRef.current.onDismiss?.(), []);

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
};

/** Android's picker is a dialog of its own. The iOS one is a view, which `DateSheet` presents. */
export const datePicker = { Picker, isDialog: Platform.OS === 'android' };
