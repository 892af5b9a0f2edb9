import { useState } from 'react';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { FormDate, FormText, SubmitButton } from '../form';
import { Button, ButtonRow, Notice } from '../ui';

export function CodeStep({ email, setsPassword, onSignedIn, onRestart }) {
  // The server says that an address is new only once its code is right.
  const [isNewUser, setIsNewUser] = useState(false);
  const resend = useAction(() => api.auth.requestCode(email), {
    successMessage: 'We sent another code.',
  });

  async function verifyCode({ code, password, ...profile }) {
    try {
      await onSignedIn(
        await api.auth.verifyCode({
          email,
          code,
          password: password || undefined,
          ...(isNewUser && profile),
        }),
      );
    } catch (error) {
      if (error.code !== 'profile_required') throw error;
      setIsNewUser(true);
    }
  }
  const form = useApiForm({
    defaultValues: { code: '', name: '', dob: null, password: '' },
    submitValues: verifyCode,
  });

  return (
    <>
      <FormText
        form={form}
        name="code"
        label="Code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      {isNewUser && (
        <>
          <Notice tone="green">
            That code is right. Tell us who you are to finish signing up.
          </Notice>
          <FormText
            form={form}
            name="name"
            label="Name"
            icon="person-outline"
            autoComplete="name"
            autoFocus
            hint="As on your ID, for the door."
          />
          <FormDate
            form={form}
            name="dob"
            label="Date of birth"
            initialValue="2000-01-01"
            hint="You must be 18 or older. It can't be changed later."
          />
        </>
      )}
      {(setsPassword || isNewUser) && (
        <FormText
          form={form}
          name="password"
          label="New password"
          icon="lock-closed-outline"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          isOptional={!setsPassword}
          hint={
            setsPassword
              ? 'At least 8 characters. Your other devices will be signed out.'
              : 'Optional. Without one you sign in by code.'
          }
          onSubmitEditing={form.submit}
        />
      )}
      <SubmitButton form={form} label={isNewUser ? 'Create account' : 'Continue'} />
      <ButtonRow>
        <Button
          variant="link"
          isCompact
          label="Send it again"
          isBusy={resend.isPending}
          onPress={resend.run}
        />
        {onRestart && (
          <Button variant="link" isCompact label="Change address" onPress={onRestart} />
        )}
      </ButtonRow>
    </>
  );
}
