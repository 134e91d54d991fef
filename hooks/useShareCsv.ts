import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useSystemSheets } from './useSystemSheets';

/**
 * The returned function writes the result of `buildCsv` as `fileName` and opens the share sheet.
 */
export function useShareCsv(): (fileName: string, buildCsv: () => string) => Promise<void> {
  const { files } = useServices();
  const { openShareSheet } = useSystemSheets();
  const [shareCsv] = useAsyncAction(async (fileName: string, buildCsv: () => string) => {
    await openShareSheet(
      await files.writeExport(fileName, new TextEncoder().encode(buildCsv())),
      'csv',
    );
  }, "Couldn't export the file. Check that this phone has free space, then try again.");
  return shareCsv;
}
