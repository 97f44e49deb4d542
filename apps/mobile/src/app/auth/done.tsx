export { ProviderDoneScreen as default } from '../../features/accounts';
