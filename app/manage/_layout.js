import { StackNavigator } from '../../components/shell/StackNavigator';
import { StaffArea } from '../../components/shell/StaffArea';

export default function ManagerLayout() {
  return (
    <StaffArea role="manager">
      <StackNavigator />
    </StaffArea>
  );
}
