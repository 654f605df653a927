import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveMember } from '../store/members/selectors';
import { TONE_FILL_CLASSES } from '../theme/tones';
import { getInitials, pickByKey } from '../utils/text';
import { Icon } from './Icon';
import { useMediaFile } from './media/useMediaFile';
import { Text } from './Text';

export function getMemberTone(uid) {
  return pickByKey(['info', 'success', 'review', 'warning'], uid);
}

/** Covers the initials once the photo is on the phone. */
const AvatarPhoto = ({ photoKey }) => {
  const { uri } = useMediaFile(photoKey);
  return uri ? (
    <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  ) : null;
};

/** Decorative: the member's name belongs in the text or label beside it. `uid` may be null. */
export const Avatar = ({ uid, size = 32 }) => {
  const member = useSelector(state => selectActiveMember(state, uid));
  const tone = member ? getMemberTone(uid) : 'neutral';
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${TONE_FILL_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      {member ? (
        <Text
          variant="tag"
          color={`on-${tone}`}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {getInitials(member.displayName)}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.56} color="on-neutral" />
      )}
      {Boolean(member?.photoKey) && <AvatarPhoto photoKey={member.photoKey} />}
    </View>
  );
};
