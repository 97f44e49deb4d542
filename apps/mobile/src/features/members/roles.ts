import type { Role } from '@poker/rules';

export const ROLE_NAMES: Record<Role, string> = { player: 'Player', staff: 'Staff', owner: 'Owner' };
