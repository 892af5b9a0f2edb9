import { DoorScreen } from '../../components/door/DoorScreen';
import { FloorPlan } from '../../components/staffComponents';

export default function DoorTablesScreen() {
  return (
    <DoorScreen title="Tables">
      <FloorPlan canSeat />
    </DoorScreen>
  );
}
