import { useNavigation } from '@react-navigation/native';
import { createContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { HeaderSurface } from './SharedView';
import { SyncBanner } from './SyncBanner';
import { Text } from './Text';

/** The height that the home indicator covers at the foot of a screen. A tab bar covers it on tabs. */
export const BottomInsetContext = createContext(0);

const Frame = ({ header, bottomInset, hasSyncBanner = true, children }) => {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <BottomInsetContext value={bottomInset}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {header}
        {hasSyncBanner && <SyncBanner />}
        <View className="flex-1">{children}</View>
      </View>
    </BottomInsetContext>
  );
};

/** A screen above the tabs. `actions` are IconButtons; `titleContent` replaces the plain title. */
export const Screen = ({
  title,
  titleContent,
  backIcon = 'arrow-back',
  hasSyncBanner,
  actions,
  children,
}) => {
  const navigation = useNavigation();
  const header = (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <HeaderSurface />
      <IconButton icon={backIcon} label="Back" onPress={navigation.goBack} />
      <View className="flex-1">
        {titleContent ??
          (Boolean(title) && (
            <Text variant="heading" role="heading" numberOfLines={1}>
              {title}
            </Text>
          ))}
      </View>
      {actions}
    </View>
  );
  return (
    <Frame header={header} bottomInset={useSafeAreaInsets().bottom} hasSyncBanner={hasSyncBanner}>
      {children}
    </Frame>
  );
};

/** The screen of a bottom tab, with its serif title and the search button. */
export const TabScreen = ({ title, overline, actions, children }) => {
  const navigation = useNavigation();
  const header = (
    <View className="min-h-[76px] flex-row items-end pb-2 pl-4 pr-1.5 pt-2">
      <View className="flex-1">
        {overline && (
          <Text variant="caption" color="muted">
            {overline}
          </Text>
        )}
        <Text
          variant="display"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </Text>
      </View>
      <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
      {actions}
    </View>
  );
  return (
    <Frame header={header} bottomInset={0}>
      {children}
    </Frame>
  );
};
