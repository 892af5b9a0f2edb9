import { useState } from 'react';
import { DoorSale } from '../../components/door/DoorSale';
import { DoorScreen } from '../../components/door/DoorScreen';
import { LatestScans } from '../../components/door/LatestScans';
import { PassFinder } from '../../components/door/PassFinder';
import { SegmentedControl, toOptions } from '../../components/ui';

const MODE_OPTIONS = toOptions({ sell: 'Sell entry', find: 'Find a pass', scans: 'Latest scans' });

export default function DoorDeskScreen() {
  const [mode, setMode] = useState('sell');
  return (
    <DoorScreen
      title="Desk"
      toolbar={
        <SegmentedControl label="Task" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      }
    >
      {mode === 'sell' && <DoorSale />}
      {mode === 'find' && <PassFinder />}
      {mode === 'scans' && <LatestScans />}
    </DoorScreen>
  );
}
