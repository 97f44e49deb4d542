export { MembersTab } from './members-tab';
export { ROLE_NAMES } from './roles';
