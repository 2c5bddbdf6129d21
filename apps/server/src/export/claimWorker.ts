import { createMediaStore } from '../attachments/mediaStore';
import { createClaim } from './claim';
import { writeClaimWorksheet } from './claimWorksheet';
import type { RenderRequest } from './exportTask';
import { writeClaimReport } from './report/claimReport';

export default function renderClaim({ task, outputPath }: RenderRequest): Promise<void> {
  const claim = createClaim(task);
  if (task.request.format === 'xlsx') {
    return writeClaimWorksheet(claim, outputPath);
  }
  const media = { mediaStore: createMediaStore(task.mediaDirectory), userId: task.userId };
  return writeClaimReport(claim, media, outputPath);
}
