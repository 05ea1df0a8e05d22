import { ListRow } from '../../components/ListRow';
import { useExportData } from '../../hooks/settings/useExportData';

export function ExportDataRow() {
  const { exportData, isExporting } = useExportData();
  return (
    <ListRow
      icon="download"
      title="Download my data"
      subtitle={isExporting ? 'Preparing your file…' : undefined}
      chevron={false}
      disabled={isExporting}
      onPress={() => void exportData()}
    />
  );
}
