import { useState } from 'react';
import { DoorSale } from '../../components/door/DoorSale';
import { DoorScreen } from '../../components/door/DoorScreen';
import { LatestScans } from '../../components/door/LatestScans';
import { PassFinder } from '../../components/door/PassFinder';
import { SegmentedControl, toOptions } from '../../components/ui';

const TASK_OPTIONS = toOptions({ sell: 'Sell entry', find: 'Find a pass', scans: 'Latest scans' });

export default function DoorDeskScreen() {
  const [task, setTask] = useState('sell');
  return (
    <DoorScreen
      title="Desk"
      toolbar={
        <SegmentedControl label="Task" options={TASK_OPTIONS} value={task} onChange={setTask} />
      }
    >
      {task === 'sell' && <DoorSale />}
      {task === 'find' && <PassFinder />}
      {task === 'scans' && <LatestScans />}
    </DoorScreen>
  );
}
