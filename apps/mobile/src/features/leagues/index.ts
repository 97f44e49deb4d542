export { EditLeagueScreen, NewLeagueScreen } from './editing';
export { LeagueScreen } from './league-screen';
export { LeaguesTab } from './leagues-tab';
