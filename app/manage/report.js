import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ExportButtons } from '../../components/reports/ExportButtons';
import { NightField } from '../../components/reports/NightField';
import {
  AmountRows,
  Button,
  Card,
  EmptyState,
  Grid,
  IconButton,
  IconLine,
  QueryScreen,
  QueryView,
  Screen,
  Text,
} from '../../components/ui';
import { printHtml } from '../../lib/device/print';
import { useAction } from '../../lib/hooks/useAction';
import { toNightReportDocument } from '../../lib/nightReportDocument';
import { renderDocumentHtml } from '../../lib/printableDocument';
import { useNightReport, useOverview } from '../../lib/queries/reports';
import { useIsWideLayout } from '../../lib/theme';
import { shiftWallTime } from '../../lib/wallTime';
import { useWorkspace } from '../../lib/workspaces';
import { DAY_MS } from '../../rules/time';

function ReportSections({ report }) {
  const isWideLayout = useIsWideLayout();
  if (report.events.length === 0)
    return (
      <EmptyState
        icon="moon"
        title="No event that night"
        message="A night runs until 06:00 the next morning. Pick another date."
      />
    );
  const { introLines, sections } = toNightReportDocument(report);
  return (
    <>
      <IconLine icon="calendar">{introLines.join(': ')}</IconLine>
      <Grid columnCount={isWideLayout ? 2 : 1}>
        {sections.map(({ heading, rows }) => (
          <Card key={heading} role="group" aria-label={heading} className="grow">
            <Text role="heading" aria-level={2} variant="button">
              {heading}
            </Text>
            <AmountRows rows={rows} />
          </Card>
        ))}
      </Grid>
      <ExportButtons scope={{ from: report.night, to: report.night }} />
    </>
  );
}

function NightReport({ initialNight }) {
  const { venueId, venueName } = useWorkspace();
  const [night, setNight] = useState(initialNight);
  const reportQuery = useNightReport(venueId, night);
  const print = useAction(() =>
    printHtml(renderDocumentHtml(toNightReportDocument(reportQuery.data))),
  );
  return (
    <Screen
      isWide
      title="Night report"
      subtitle={venueName}
      footer={
        <Button
          icon="print"
          label="Print"
          disabled={!reportQuery.data?.events.length}
          onPress={print.run}
        />
      }
    >
      <View className="max-w-[420px] flex-row items-end gap-2">
        <View className="flex-1">
          <NightField label="Night of" value={night} onChange={setNight} />
        </View>
        <View className="flex-row gap-2 pb-1.5">
          <IconButton
            label="Previous night"
            icon="chevron-back"
            onPress={() => setNight(shiftWallTime(night, -DAY_MS))}
          />
          <IconButton
            label="Next night"
            icon="chevron-forward"
            onPress={() => setNight(shiftWallTime(night, DAY_MS))}
          />
        </View>
      </View>
      <QueryView query={reportQuery}>{(report) => <ReportSections report={report} />}</QueryView>
    </Screen>
  );
}

export default function NightReportScreen() {
  const { night } = useLocalSearchParams();
  return (
    <QueryScreen title="Night report" query={useOverview(useWorkspace().venueId)}>
      {(overview) => (
        <NightReport initialNight={night ?? overview.latestEventNight ?? overview.night} />
      )}
    </QueryScreen>
  );
}
