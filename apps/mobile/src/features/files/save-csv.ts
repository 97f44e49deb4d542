import { showFailure } from '../../data';
import { saveFile } from '../../device/save-file';

export const saveCsv = (request: Promise<{ fileName: string; csv: string }>): Promise<void> =>
  request.then(({ fileName, csv }) => saveFile(fileName, 'text/csv', csv)).catch(showFailure);
