import { useState } from 'react';
import { joinDetails, PASS_KIND_ICONS } from '../../lib/labels';
import { formatMoney } from '../../rules/money';
import { PASS_KINDS } from '../../rules/passKinds';
import { Button, Card, ProgressBar, Row, Section, Text } from '../ui';
import { PassTypeSheet } from './PassTypeSheet';

export function PassTypeSection({ event, isEditable }) {
  const [editor, setEditor] = useState(null);
  return (
    <Section title="Pass types">
      {event.passTypes.map((passType) => {
        const { id, kind, sold, stock, dynamic, price } = passType;
        const { label } = PASS_KINDS[kind];
        return (
          <Card key={id} onPress={isEditable ? () => setEditor({ passType }) : undefined}>
            <Row
              icon={PASS_KIND_ICONS[kind]}
              title={label}
              subtitle={joinDetails(`${sold} of ${stock} sold`, dynamic && 'Dynamic')}
            >
              <Text variant="button" tone="link">
                {formatMoney(price, event.currency)}
              </Text>
            </Row>
            <ProgressBar label={`${label} passes sold`} value={sold} maximum={stock} />
          </Card>
        );
      })}
      {isEditable && (
        <Button
          variant="outlined"
          isCompact
          icon="add"
          label="Add a pass type"
          onPress={() => setEditor({})}
        />
      )}
      {editor && (
        <PassTypeSheet event={event} passType={editor.passType} onClose={() => setEditor(null)} />
      )}
    </Section>
  );
}
