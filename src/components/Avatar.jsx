import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectActiveMember } from '../store/members/selectors';
import { TONE_FILL_CLASSES } from '../theme/tones';
import { getInitials, pickByKey } from '../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

export function getMemberTone(uid) {
  return pickByKey(['info', 'success', 'review', 'warning'], uid);
}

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
    </View>
  );
};
