export { HistoryLinks } from './history-links';
export { ImportScreen } from './import-screen';
export { PastResultScreen } from './past-result-screen';
