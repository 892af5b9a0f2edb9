import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, Card, CODE_INPUT_PROPS, Input, Row } from '../ui';
import { ScannerCamera } from '../staffComponents';
import { summarizeResult } from './ScanResult';

// After this a result shrinks to a card, so an old green is never taken for the next guest's.
const EXPANDED_DURATION_MS = 8000;

export function ManualCodeEntry({ scanner }) {
  const [code, setCode] = useState('');
  function submitCode() {
    if (code.trim() === '') return;
    Keyboard.dismiss();
    scanner.scanCode({ code });
    setCode('');
  }
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <Input
          label="Type a code"
          placeholder="Type a code"
          icon="keypad-outline"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitCode}
          enterKeyHint="go"
          {...CODE_INPUT_PROPS}
        />
      </View>
      <Button label="Check" isBusy={scanner.isPending} onPress={submitCode} />
    </View>
  );
}

/** The camera keeps reading under a result. `renderResult(dismiss)` returns the ScanResult to show. */
export function CodeScanner({ scanner, renderResult }) {
  const { result } = scanner;
  const [dismissedResult, setDismissedResult] = useState(null);
  const isExpanded = result !== null && result !== dismissedResult;

  useEffect(() => {
    if (!isExpanded || !result.isAccepted) return undefined;
    const timer = setTimeout(() => setDismissedResult(result), EXPANDED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isExpanded, result]);

  return (
    <View className="flex-1 bg-night">
      <View className="flex-1">
        <ScannerCamera onCode={(code) => scanner.scanCode({ code })} />
      </View>
      {result && !isExpanded && (
        <Card
          className="m-3"
          stripeTone={result.isAccepted ? 'green' : 'red'}
          onPress={() => setDismissedResult(null)}
        >
          <Row
            icon={result.isAccepted ? 'checkmark-circle' : 'close-circle'}
            tone={result.isAccepted ? 'green' : 'red'}
            title={`Last scan: ${summarizeResult(result).title}`}
            subtitle={summarizeResult(result).subtitle}
          />
        </Card>
      )}
      {isExpanded && renderResult(() => setDismissedResult(result))}
    </View>
  );
}
