import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { usePromoterCode } from '../../lib/hooks/usePromoterCode';
import { normalizeCode } from '../../rules/codes';
import { FormSheet, FormText } from '../form';
import { Button, Card, CODE_INPUT_PROPS, Row } from '../ui';

export function AppliedPromoterCode({ eventId }) {
  const [code, setCode] = usePromoterCode(eventId);
  return (
    <Card>
      <Row icon="megaphone" tone="green" title={code} subtitle="Promoter code applied">
        <Button variant="secondary" isCompact label="Remove" onPress={() => setCode(undefined)} />
      </Row>
    </Card>
  );
}

function PromoterCodeSheet({ eventId, onClose }) {
  const [, setCode] = usePromoterCode(eventId);
  const form = useApiForm({
    defaultValues: { code: '' },
    submitValues: ({ code }) => api.promoters.checkCode(eventId, code),
    onSuccess(_reply, { code }) {
      setCode(normalizeCode(code));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Who invited you?" submitLabel="Apply code" onClose={onClose}>
      <FormText
        form={form}
        name="code"
        label="Promoter code"
        hint="It credits your promoter. The price stays the same."
        onSubmitEditing={form.submit}
        {...CODE_INPUT_PROPS}
      />
    </FormSheet>
  );
}

/** `linkCode` is the code in a promoter's link, which is applied without asking. */
export function PromoterCode({ eventId, linkCode }) {
  const [code, setCode] = usePromoterCode(eventId);
  const [isTyping, setIsTyping] = useState(false);
  const applyCode = useEffectEvent(setCode);
  useEffect(() => {
    if (linkCode) applyCode(normalizeCode(String(linkCode)));
  }, [linkCode]);

  if (code) return <AppliedPromoterCode eventId={eventId} />;
  return (
    <>
      <Button
        variant="link"
        isCompact
        icon="megaphone-outline"
        label="Add a promoter code"
        onPress={() => setIsTyping(true)}
      />
      {isTyping && <PromoterCodeSheet eventId={eventId} onClose={() => setIsTyping(false)} />}
    </>
  );
}
