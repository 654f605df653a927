import { useState } from 'react';
import { listStructureItems } from '@postreel/functions/domain/templates/structureItems';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { OptionSheet } from '../../components/sheets/OptionSheet';

const GROUPS = [
  { name: 'nodes', title: 'Episodes and branches', icon: 'account-tree' },
  { name: 'deliveries', title: 'Deliveries', icon: 'local-shipping' },
  { name: 'checklist', title: 'Checklist', icon: 'checklist' },
];

/** Shows what `structure` creates, and lets items be unticked. `source` is from `useStructureSource`. */
export const StructureItems = ({ structure, source, hint }) => {
  const [openGroup, setOpenGroup] = useState(null);
  if (source.statusMessage) {
    return <Notice message={source.statusMessage} />;
  }
  const itemsByGroup = listStructureItems(structure);
  const groups = GROUPS.filter(({ name }) => itemsByGroup[name].length > 0);
  const listIncludedItems = name =>
    itemsByGroup[name].filter(item => !source.excludedKeys.includes(item.key));
  if (groups.length === 0) {
    return <Notice message="It has only departments to copy." />;
  }

  return (
    <Field label="What’s included" hint={hint}>
      <RowGroup>
        {groups.map(group => {
          const { name, title, icon } = group;
          const items = listIncludedItems(name);
          return (
            <Row
              key={name}
              title={
                name === 'nodes'
                  ? title
                  : `${title} · ${items.length} of ${itemsByGroup[name].length}`
              }
              subtitle={items.map(item => item.label).join(', ') || 'None'}
              leading={<IconTile icon={icon} tone="neutral" />}
              onPress={() => setOpenGroup(group)}
            />
          );
        })}
      </RowGroup>
      {openGroup && (
        <OptionSheet
          title={openGroup.title}
          options={itemsByGroup[openGroup.name].map(({ key, ...item }) => ({
            value: key,
            ...item,
          }))}
          selectedValues={listIncludedItems(openGroup.name).map(item => item.key)}
          onSelect={source.toggleKey}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </Field>
  );
};
