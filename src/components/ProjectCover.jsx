import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { COVER_GRADIENTS } from '../theme/colors';
import { getInitials, pickByKey } from '../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

export const KIND_ICONS = {
  Film: 'movie',
  Series: 'live-tv',
  TVC: 'campaign',
  Animation: 'animation',
};

const SIZE_CLASSES = {
  small: 'h-10 w-10 items-center justify-center',
  medium: 'h-[72px] w-14 justify-between p-2',
  large: 'h-[88px] w-[68px] justify-between p-2',
  wide: 'h-16 w-full justify-between p-2',
};

/** The colour that marks a project's rows in lists that mix projects. */
export function getProjectColor(projectId) {
  return pickByKey(COVER_GRADIENTS, projectId)[0];
}

export const ProjectCover = ({ project, size = 'small' }) => {
  const gradientId = useId();
  const [startColor, endColor] = pickByKey(COVER_GRADIENTS, project.id);
  return (
    <View aria-hidden className={`overflow-hidden rounded-control ${SIZE_CLASSES[size]}`}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {size !== 'small' && <Icon name={KIND_ICONS[project.kind]} size={16} color="white" />}
      <Text
        variant={size === 'small' ? 'label' : 'title'}
        color="white"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        ellipsizeMode="clip"
      >
        {getInitials(project.name)}
      </Text>
    </View>
  );
};
