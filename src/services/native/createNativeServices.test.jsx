import '../../../tests/app/nativeModules';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { SharedTransitionBoundary } from 'react-native-reanimated';
import { createNativeServices } from './createNativeServices';

const { clipboard, connectivity, datePicker, deviceInfo, TransitionBoundary } =
  createNativeServices({});

test('the clipboard receives the text', async () => {
  await clipboard.copyText('A1B2C3D4');
  expect(Clipboard.setString).toHaveBeenCalledWith('A1B2C3D4');
});

test('the device is named by its model and system', () => {
  DeviceInfo.getModel.mockReturnValue('Pixel 8');
  DeviceInfo.getSystemName.mockReturnValue('Android');
  DeviceInfo.getSystemVersion.mockReturnValue('15');
  expect(deviceInfo.getDeviceName()).toBe('Pixel 8 · Android 15');
});

describe('connectivity', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected %j as %j', (isConnected, expectedIsOnline) => {
    const onChange = jest.fn();
    connectivity.subscribe(onChange);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
    expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
  });

  test('makes no reachability request', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('the date picker', () => {
  const { Picker } = datePicker;
  const date = new Date(2027, 0, 11);

  test('is a dialog on Android and an inline calendar on iOS', () => {
    render(<Picker mode="date" value={date} />);
    expect([datePicker.isDialog, screen.root.props.display]).toEqual(
      Platform.select({ android: [true, 'default'], ios: [false, 'inline'] }),
    );
  });

  test('passes the date to the latest onChange through an unchanged handler', () => {
    const onChange = jest.fn();
    render(<Picker mode="date" value={date} onChange={jest.fn()} />);
    const { onValueChange } = screen.root.props;
    screen.rerender(<Picker mode="date" value={date} onChange={onChange} />);

    onValueChange({ nativeEvent: {} }, date);

    expect(screen.root.props.onValueChange).toBe(onValueChange);
    expect(onChange).toHaveBeenCalledWith(date);
  });

  test('reports a cancellation', () => {
    const onDismiss = jest.fn();
    render(<Picker mode="time" value={date} onDismiss={onDismiss} />);
    screen.root.props.onDismiss();
    expect(onDismiss).toHaveBeenCalled();
  });
});

test.each([true, false])('a transition boundary follows its screen’s focus, %j', isFocused => {
  const navigation = { isFocused: () => isFocused, addListener: () => () => {} };
  render(
    <NavigationContext value={navigation}>
      <TransitionBoundary />
    </NavigationContext>,
  );
  expect(screen.UNSAFE_getByType(SharedTransitionBoundary).props.isActive).toBe(isFocused);
});
