import { FloorPlan } from '../../components/staffComponents';
import { StationScreen } from '../../components/station/StationScreen';

export default function BarTablesScreen() {
  return (
    <StationScreen title="Tables" isScrollable={false}>
      <FloorPlan />
    </StationScreen>
  );
}
