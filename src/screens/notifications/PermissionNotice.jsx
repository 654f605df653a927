import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';

/** Asks for the permission here, where its purpose is plain. After a refusal it links to Settings. */
export const PermissionNotice = () => {
  const { notifier } = useServices();
  const [hasPermission, setHasPermission] = useState(true);
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    const checkPermission = () => notifier.hasPermission().then(setHasPermission);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [notifier]);

  const requestPermission = async () => {
    const isGranted = await notifier.requestPermission();
    setHasPermission(isGranted);
    setIsRefused(!isGranted);
  };

  if (hasPermission) {
    return null;
  }
  return (
    <View className="pb-3">
      {isRefused ? (
        <Notice
          icon="notifications-off"
          message="Alerts are off for Postreel. New notifications still appear here."
          action={{ label: 'Settings', onPress: notifier.openSettings }}
        />
      ) : (
        <Notice
          icon="notifications-active"
          message="Get an alert when someone mentions you or assigns you work."
          action={{ label: 'Turn on', onPress: requestPermission }}
        />
      )}
    </View>
  );
};
