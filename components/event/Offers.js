import { View } from 'react-native';
import { api } from '../../lib/api';
import { useIsSignedIn } from '../../lib/AppContext';
import { useAction } from '../../lib/hooks/useAction';
import { useNotificationPrompt } from '../../lib/hooks/usePushNotifications';
import { joinDetails, PASS_KIND_ICONS } from '../../lib/labels';
import { useOpenAfterSignIn, useOpenSignIn } from '../../lib/navigation';
import { formatMoney } from '../../rules/money';
import { PASS_KINDS } from '../../rules/passKinds';
import { formatCount } from '../../rules/text';
import { Button, Card, ProgressBar, Row, Text } from '../ui';

function OfferFooter({ price, caption, children }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="price" tone="link">
          {price}
        </Text>
        <Text variant="meta" tone="muted">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

function StockAlertButton({ passType: { id, hasAlert } }) {
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();
  const createAlert = useAction(() => api.passTypes.createAlert(id), {
    successMessage: "We'll tell you if it comes back.",
    onSuccess: useNotificationPrompt(),
  });
  const deleteAlert = useAction(() => api.passTypes.deleteAlert(id));
  if (hasAlert)
    return (
      <Button
        variant="secondary"
        isCompact
        icon="notifications-off"
        label="Stop alert"
        onPress={deleteAlert.run}
      />
    );
  return (
    <Button
      variant="outlined"
      isCompact
      icon="notifications"
      label="Tell me"
      onPress={isSignedIn ? createAlert.run : openSignIn}
    />
  );
}

function isPassTypeOnSale(passType, event) {
  return (
    passType.sold < passType.stock && !(event.isFull && PASS_KINDS[passType.kind].skipsWaitlist)
  );
}

function getPassCheckoutHref(passType) {
  return `/checkout/pass?eventId=${passType.eventId}&passTypeId=${passType.id}`;
}

export function PassTypeOffer({ event, passType }) {
  const openAfterSignIn = useOpenAfterSignIn();
  const { kind, price, stock, sold, dynamic, compDrinks } = passType;
  const { label, description } = PASS_KINDS[kind];
  const isSoldOut = sold >= stock;
  return (
    <Card role="group" aria-label={`${label} pass`}>
      <Row
        icon={PASS_KIND_ICONS[kind]}
        title={label}
        subtitle={joinDetails(
          description,
          compDrinks > 0 && `${formatCount(compDrinks, 'drink')} on the house`,
        )}
      />
      <ProgressBar label={`${label} passes sold`} value={sold} maximum={stock} />
      <OfferFooter
        price={price === 0 ? 'Free' : formatMoney(price, event.currency)}
        caption={
          isSoldOut
            ? 'Sold out'
            : joinDetails(`${stock - sold} left`, dynamic && 'rises as they sell')
        }
      >
        {isSoldOut ? (
          <StockAlertButton passType={passType} />
        ) : (
          <Button
            isCompact
            label={`Buy ${label}`}
            disabled={!isPassTypeOnSale(passType, event)}
            onPress={() => openAfterSignIn(getPassCheckoutHref(passType))}
          />
        )}
      </OfferFooter>
    </Card>
  );
}

export function TableOffer({ event, table }) {
  const openAfterSignIn = useOpenAfterSignIn();
  return (
    <Card role="group" aria-label={table.label}>
      <Row
        icon="people"
        tone="violet"
        title={table.label}
        subtitle={`Entry for up to ${table.capacity}, with no line`}
      />
      <OfferFooter
        price={formatMoney(table.minSpend, event.currency)}
        caption="Minimum spend, as credit"
      >
        <Button
          isCompact
          label={table.isAvailable ? 'Book table' : 'Taken'}
          disabled={!table.isAvailable}
          onPress={() => openAfterSignIn(`/checkout/table?eventId=${event.id}&tableId=${table.id}`)}
        />
      </OfferFooter>
    </Card>
  );
}
