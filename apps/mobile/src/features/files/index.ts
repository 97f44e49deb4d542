export { type Answers, FileReview } from './file-review';
export { FileSource } from './file-source';
export { saveCsv } from './save-csv';
