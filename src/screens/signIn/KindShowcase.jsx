import { View } from 'react-native';
import { PROJECT_KINDS } from '@postreel/functions/domain/projects/schemas';
import { Icon } from '../../components/Icon';
import { KIND_ICONS } from '../../components/ProjectCover';
import { Text } from '../../components/Text';
import { TONE_FILL_CLASSES } from '../../theme/tones';

const KIND_TONES = { Film: 'warning', Series: 'success', TVC: 'review', Animation: 'info' };

export const KindShowcase = () => (
  <View className="flex-row gap-2 pt-4">
    {PROJECT_KINDS.map(kind => (
      <View
        key={kind}
        className={`h-24 flex-1 items-center justify-center gap-2 rounded-card ${TONE_FILL_CLASSES[KIND_TONES[kind]]}`}
      >
        <Icon name={KIND_ICONS[kind]} size={30} color={`on-${KIND_TONES[kind]}`} />
        <Text variant="small" color={`on-${KIND_TONES[kind]}`} allowFontScaling={false}>
          {kind}
        </Text>
      </View>
    ))}
  </View>
);
