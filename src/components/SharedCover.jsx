import { StyleSheet } from 'react-native';
import { getProjectColor, ProjectCover } from './ProjectCover';
import { SharedView } from './SharedView';

/** A `ProjectCover` that morphs into the same project's cover on the next screen. */
export const SharedCover = ({ project, size }) => (
  <SharedView
    tag={`cover-${project.id}`}
    style={[styles.cover, { backgroundColor: getProjectColor(project.id) }]}
  >
    <ProjectCover project={project} size={size} />
  </SharedView>
);

const styles = StyleSheet.create({ cover: { borderRadius: 10 } });
