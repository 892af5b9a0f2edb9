import { PasswordButton } from '../../components/account/PasswordButton';
import { FormScreen, FormText } from '../../components/form';
import { SignInGate } from '../../components/shell/SignInGate';
import { Card, QueryScreen, Row } from '../../components/ui';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { goBack } from '../../lib/navigation';
import { useProfile } from '../../lib/queries/account';
import { formatDateWithYear } from '../../rules/time';

function ProfileForm({ user }) {
  const form = useApiForm({
    defaultValues: { name: user.name, phone: user.phone ?? '' },
    submitValues: api.account.update,
    successMessage: 'Profile saved',
    onSuccess: () => goBack('/profile'),
  });
  return (
    <FormScreen form={form} title="Edit profile" submitLabel="Save">
      <FormText
        form={form}
        name="name"
        label="Name"
        icon="person-outline"
        autoComplete="name"
        hint="The door sees it when they scan your pass."
      />
      <FormText
        form={form}
        name="phone"
        label="Phone"
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        isOptional
        hint="Optional. No venue sees it."
      />
      <Card>
        <Row icon="mail" title={user.email} subtitle="You sign in with this address" />
        <Row
          icon="lock-closed"
          title={formatDateWithYear(user.dob)}
          subtitle="Your date of birth is locked"
        />
      </Card>
      <PasswordButton user={user} />
    </FormScreen>
  );
}

export default function EditProfileScreen() {
  const profileQuery = useProfile();
  return (
    <SignInGate title="Edit profile">
      <QueryScreen title="Edit profile" query={profileQuery}>
        {(user) => <ProfileForm user={user} />}
      </QueryScreen>
    </SignInGate>
  );
}
