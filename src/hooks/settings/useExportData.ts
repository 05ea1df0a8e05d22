import { toRefusalData } from '@daylit/domain/contract/callableErrors';
import { HISTORY_SECTIONS, type HistorySection } from '@daylit/domain/contract/privacy';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useState } from 'react';
import { createExportArchive } from '../../services/exportArchive';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch } from '../../store/hooks';
import { usePorts } from '../usePorts';
import { useToast } from '../useToast';

export function useExportData() {
  const { fileSharing } = usePorts();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function readHistory(section: HistorySection, cursor: string | null): Promise<unknown[]> {
    const { records, nextCursor } = await dispatch(
      callOperation('exportHistory', { section, cursor }),
    );
    return nextCursor === null ? records : records.concat(await readHistory(section, nextCursor));
  }

  async function exportData() {
    setIsExporting(true);
    try {
      const history: Record<string, unknown[]> = {};
      for (const section of HISTORY_SECTIONS) history[section] = await readHistory(section, null);
      // Last, because its image links expire.
      const { records, images } = await dispatch(callOperation('exportAccount', {}));
      const bytes = await createExportArchive({ ...records, ...history }, images);
      await fileSharing.shareFile({ name: 'daylit-data.zip', mimeType: 'application/zip', bytes });
    } catch (error) {
      showToast(describeRefusal(toRefusalData(error)), 'error');
    } finally {
      setIsExporting(false);
    }
  }

  return { exportData, isExporting };
}
