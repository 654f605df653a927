import { useSelector } from 'react-redux';
import { hasSection, isAdmin, SECTIONS } from '@postreel/functions/domain/permissions';
import { canUseReports } from '@postreel/functions/domain/reports/access';
import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TileGrid } from '../../components/TileGrid';
import { selectMember } from '../../store/members/selectors';
import { ReportsTile, SECTION_TILES } from './sectionTiles';
import { StudioTile } from './StudioTile';

export const StudioScreen = () => {
  const member = useSelector(selectMember);
  const sections = SECTIONS.filter(section => hasSection(member, section));
  const hasReports = canUseReports(member);

  return (
    <TabScreen title="Studio">
      <ScrollContent>
        {sections.length === 0 && !hasReports ? (
          <EmptyState
            icon="apps"
            title="No sections yet"
            message="Your admin decides which studio sections you can open. Ask them if you need one."
          />
        ) : (
          <TileGrid>
            {sections.map(section => {
              const SectionTile = SECTION_TILES[section];
              return <SectionTile key={section} />;
            })}
            {hasReports && <ReportsTile />}
            {isAdmin(member) && (
              <StudioTile
                title="News"
                subtitle="Industry and shortlist"
                icon="newspaper"
                tone="info"
                routeName="News"
              />
            )}
          </TileGrid>
        )}
      </ScrollContent>
    </TabScreen>
  );
};
