export { NewsTab } from './news-tab';
export { RulesTab } from './rules-tab';
