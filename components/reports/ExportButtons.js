import { api } from '../../lib/api';
import { saveTextFile } from '../../lib/device/files';
import { useAction } from '../../lib/hooks/useAction';
import { useWorkspace } from '../../lib/workspaces';
import { Button, ButtonRow, Section } from '../ui';

const EXPORT_LABELS = { sales: 'Sales', commissions: 'Commissions', guestlist: 'Guestlist' };

/** `scope` is `{ from, to }` or `{ eventId }`. */
export function ExportButtons({ scope }) {
  const { venueId } = useWorkspace();
  const download = useAction(async (exportName) => {
    const csv = await api.reports.exportCsv(venueId, exportName, scope);
    // Decoding the reply can drop the byte order mark, without which Excel misreads accents.
    const text = csv.replace(/^\uFEFF?/, '\uFEFF');
    await saveTextFile({
      fileName: `${exportName}-${scope.to ?? 'event'}.csv`,
      mimeType: 'text/csv',
      text,
    });
  });
  return (
    <Section title="Export as CSV">
      <ButtonRow>
        {Object.entries(EXPORT_LABELS).map(([exportName, label]) => (
          <Button
            key={exportName}
            variant="secondary"
            isCompact
            icon="download-outline"
            label={label}
            isBusy={download.isPending && download.input === exportName}
            onPress={() => download.run(exportName)}
          />
        ))}
      </ButtonRow>
    </Section>
  );
}
