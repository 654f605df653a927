import Animated, { FadeInDown, ReduceMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { formatDatePattern } from '@postreel/functions/domain/format';
import { Placeholder } from '../../components/Placeholder';
import { TabScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { selectToday } from '../../store/clock/clockSlice';
import { selectMember } from '../../store/members/selectors';
import { selectProjects } from '../../store/projects/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { AttentionCard } from '../attention/AttentionCard';
import { FailedMessagesNotice } from '../chat/FailedMessagesNotice';
import { NewsCard } from '../news/NewsCard';
import { NotificationBell } from '../notifications/NotificationBell';
import { TodayScheduleCard } from '../schedules/TodayScheduleCard';
import { RunningTimerCard } from '../workHours/RunningTimerCard';
import { FirstProjectCard } from './FirstProjectCard';
import { HomeTiles } from './HomeTiles';
import { RecentProjects } from './RecentProjects';

const CARD_ENTRANCE = FadeInDown.duration(240).reduceMotion(ReduceMotion.System);

const EnteringCard = ({ children }) => (
  <Animated.View entering={CARD_ENTRANCE}>{children}</Animated.View>
);

export const HomeScreen = () => {
  const status = useCoreStatus();
  const today = useSelector(selectToday);
  const { displayName } = useSelector(selectMember);
  const hasProjects = useSelector(state => selectProjects(state).length > 0);

  return (
    <TabScreen
      overline={formatDatePattern(today, 'EEEE, d MMMM')}
      title={`Hello, ${displayName.split(' ')[0]}`}
      actions={<NotificationBell />}
    >
      <ScrollContent gap={8}>
        {hasProjects && (
          <EnteringCard>
            <HomeTiles />
          </EnteringCard>
        )}
        <FailedMessagesNotice />
        <RunningTimerCard />
        {hasProjects && (
          <>
            <EnteringCard>
              <AttentionCard />
            </EnteringCard>
            <EnteringCard>
              <RecentProjects />
            </EnteringCard>
          </>
        )}
        {!hasProjects && status === 'ready' && (
          <EnteringCard>
            <FirstProjectCard />
          </EnteringCard>
        )}
        {!hasProjects && status !== 'ready' && <Placeholder status={status} />}
        <TodayScheduleCard />
        <NewsCard />
      </ScrollContent>
    </TabScreen>
  );
};
