import { StackNavigator } from '../../components/shell/StackNavigator';
import { StaffArea } from '../../components/shell/StaffArea';

export default function PromoterLayout() {
  return (
    <StaffArea role="promoter">
      <StackNavigator />
    </StaffArea>
  );
}
