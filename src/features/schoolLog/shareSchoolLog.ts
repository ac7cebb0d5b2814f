import type { Device } from '../../device/types';
import type { DateRange } from '../../domain/schoolLog';
import { renderSchoolLogHtml, type SchoolLogDocument } from '../../domain/schoolLogHtml';
import { scheduleCleanup } from '../../state/deviceCleanup';

const OUTPUT_DIRECTORY = 'school-log';

/** Android may read the file after the share sheet closes, so it stays until the next cleanup. */
export async function shareSchoolLog(
  { files, sharing, storage }: Device,
  page: SchoolLogDocument,
  range: DateRange,
): Promise<void> {
  const path = `${OUTPUT_DIRECTORY}/reading-log-${range.start}-to-${range.end}.html`;
  await scheduleCleanup(storage, { directories: [OUTPUT_DIRECTORY] });
  await files.writeText(path, renderSchoolLogHtml(page));
  await sharing.shareFile({ path, mimeType: 'text/html' });
}
