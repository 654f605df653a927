import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { DateSheet } from '../../components/sheets/DateSheet';
import { useMutation } from '../../components/useMutation';
import { CheckInSheet } from './CheckInSheet';
import { CustodyRows } from './CustodyRows';

const CheckedOutSection = ({ asset }) => {
  const applyMutation = useMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const custodyKey = { projectId: asset.projectId, assetId: asset.id, custodyId: asset.custody.id };
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <CustodyRows asset={asset} onChangeDueDate={() => setOpenSheet('dueDate')} />
      <Button label="Check in" icon="south-west" onPress={() => setOpenSheet('checkIn')} />
      {openSheet === 'checkIn' && (
        <CheckInSheet asset={asset} custodyKey={custodyKey} onClose={closeSheet} />
      )}
      {openSheet === 'dueDate' && (
        <DateSheet
          title="Due back"
          value={asset.custody.dueBackDate}
          onSelect={dueBackDate => applyMutation('setDueBackDate', { ...custodyKey, dueBackDate })}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

/** The drive's current custody, with the action that changes it. */
export const CustodySection = ({ asset }) => {
  const navigation = useNavigation();
  if (asset.custody) {
    return <CheckedOutSection key={asset.custody.id} asset={asset} />;
  }
  if (asset.status === 'lost') {
    return (
      <Notice
        tone="warning"
        message="This drive is marked lost. If it turns up, edit its status."
      />
    );
  }
  const params = { projectId: asset.projectId, assetId: asset.id };
  return (
    <Button
      label="Check out"
      icon="north-east"
      onPress={() => navigation.navigate('DataAssetCheckOut', params)}
    />
  );
};
