import { useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { ProjectField } from '../../components/form/ProjectField';
import { selectDeliveryDefaults } from '../../store/deliveries/defaults';

/** Choosing a project replaces the previous one's defaults, and keeps what the user entered. */
export const DeliveryProjectField = ({ onChange }) => {
  const store = useStore();
  const { getValues, setValue } = useFormContext();
  const previousProjectId = useWatch({ name: 'projectId' });

  const handleChange = projectId => {
    const previousDefaults = selectDeliveryDefaults(store.getState(), previousProjectId);
    Object.entries(selectDeliveryDefaults(store.getState(), projectId))
      .filter(([name]) => name === 'nodeId' || getValues(name) === previousDefaults[name])
      .forEach(([name, value]) => setValue(name, value));
    onChange();
  };

  return <ProjectField onChange={handleChange} />;
};
