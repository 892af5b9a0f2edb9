import { SignInGate } from '../../components/shell/SignInGate';
import { StackNavigator } from '../../components/shell/StackNavigator';

export default function CheckoutLayout() {
  return (
    <SignInGate title="Checkout">
      <StackNavigator />
    </SignInGate>
  );
}
