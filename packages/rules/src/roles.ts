export const ROLES = ['player', 'staff', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export const hasRole = (role: Role, atLeast: Role): boolean => ROLES.indexOf(role) >= ROLES.indexOf(atLeast);
