import { View } from 'react-native';
import { STAGE_LABELS } from '@postreel/functions/domain/news/labels';
import { Pill } from '../../components/Pill';
import { STAGE_APPEARANCES } from './appearance';

export const BriefPills = ({ brief: { stage, language }, children }) => (
  <View className="flex-row flex-wrap items-center gap-1.5">
    <Pill label={STAGE_LABELS[stage]} {...STAGE_APPEARANCES[stage]} />
    {language !== 'unknown' && <Pill label={language} />}
    {children}
  </View>
);
