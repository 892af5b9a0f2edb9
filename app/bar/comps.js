import { CodeScanner, ManualCodeEntry } from '../../components/station/CodeScanner';
import { ScanResult } from '../../components/station/ScanResult';
import { StationScreen } from '../../components/station/StationScreen';
import { Button } from '../../components/ui';
import { api } from '../../lib/api';
import { useScanner } from '../../lib/hooks/useScanner';
import { useWorkingEvent } from '../../lib/workspaces';

export default function CompScannerScreen() {
  const eventId = useWorkingEvent().id;
  const scanner = useScanner((attempt) => api.bar.redeemComp(eventId, attempt));
  const { result } = scanner;
  return (
    <StationScreen
      title="Drink tokens"
      isScrollable={false}
      footer={<ManualCodeEntry scanner={scanner} />}
    >
      <CodeScanner
        scanner={scanner}
        renderResult={(dismiss) => (
          <ScanResult result={result}>
            {result.canRetry && (
              <Button
                variant="overlay"
                label="Try again"
                onPress={() => scanner.scanCode(result.input)}
              />
            )}
            <Button variant="white" label="Next guest" onPress={dismiss} />
          </ScanResult>
        )}
      />
    </StationScreen>
  );
}
