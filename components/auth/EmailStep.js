import { useState } from 'react';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { FormText, SubmitButton } from '../form';
import { Button, SegmentedControl, toOptions } from '../ui';

const METHOD_OPTIONS = toOptions({ code: 'Use a code', password: 'Use a password' });
const SUBMIT_LABELS = { code: 'Send me a code', password: 'Sign in', reset: 'Send a reset code' };

export function EmailStep({ onCodeSent, onSignedIn }) {
  const [method, setMethod] = useState('code');
  const usesPassword = method === 'password';
  const form = useApiForm({
    defaultValues: { email: '', password: '' },
    submitValues: (values) =>
      usesPassword ? api.auth.verifyPassword(values) : api.auth.requestCode(values.email),
    onSuccess: (reply, { email }) =>
      usesPassword
        ? onSignedIn(reply)
        : onCodeSent({ email: email.trim(), setsPassword: method === 'reset' }),
  });

  return (
    <>
      <SegmentedControl
        label="Sign-in method"
        options={METHOD_OPTIONS}
        value={method === 'code' ? 'code' : 'password'}
        onChange={setMethod}
      />
      <FormText
        form={form}
        name="email"
        label="E-mail"
        icon="mail-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {usesPassword && (
        <FormText
          form={form}
          name="password"
          label="Password"
          icon="lock-closed-outline"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
      )}
      <SubmitButton form={form} label={SUBMIT_LABELS[method]} />
      {usesPassword && (
        <Button
          variant="link"
          isCompact
          label="Set or reset my password"
          onPress={() => setMethod('reset')}
        />
      )}
    </>
  );
}
