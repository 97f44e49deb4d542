export { issueLink, issueResetPath, redeemLink } from './links';
export { accountsFeature } from './routes';
