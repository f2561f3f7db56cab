import type { Person, Role, User, UserInput } from '@workplace/domain/person';
import { iso } from '@workplace/domain/site-time';
import { flag, type Tables } from '../../db/schema';

export type UserRow = Tables['users'];

export const personColumns = [
  'users.fullName',
  'users.employeeNo',
  'users.company',
  'users.photoId',
] as const;

/** A row that names a person, with `personColumns` joined on. */
export type PersonFields = Pick<UserRow, 'fullName' | 'employeeNo' | 'company' | 'photoId'> & {
  userId: string;
};

const photoUrlOf = (photoId: string | null): string | null => photoId && `/photos/${photoId}`;

export function toPerson({ userId: id, fullName, employeeNo, company, photoId }: PersonFields): Person {
  return { id, fullName, employeeNo, company, photoUrl: photoUrlOf(photoId) };
}

export function rolesOf(row: Pick<UserRow, 'isEmployee' | 'isGuard' | 'isAdmin'>): Role[] {
  const roles: Role[] = [];
  if (row.isEmployee) roles.push('employee');
  if (row.isGuard) roles.push('guard');
  if (row.isAdmin) roles.push('admin');
  return roles;
}

export function toUser(row: UserRow): User {
  const { id, fullName, employeeNo, company } = row;
  return {
    id,
    fullName,
    employeeNo,
    company,
    photoUrl: photoUrlOf(row.photoId),
    // The server is its own identity provider.
    authSubject: id,
    email: row.email,
    roles: rolesOf(row),
    active: row.active === 1,
    credentialStatus: row.credentialStatus,
    credentialValidUntil: row.credentialValidUntil,
    pushToken: row.pushToken,
    createdAt: iso(row.createdAt),
  };
}

export function employeeKeyOf(employeeNo: string): string {
  return employeeNo.toUpperCase();
}

export function foldedText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

export function editableColumns(
  input: UserInput,
): Omit<UserRow, 'id' | 'photoId' | 'pushToken' | 'createdAt'> {
  return {
    email: input.email,
    fullName: input.fullName,
    employeeNo: input.employeeNo,
    employeeKey: employeeKeyOf(input.employeeNo),
    company: input.company,
    searchText: foldedText([input.fullName, input.employeeNo, input.email, input.company].join(' ')),
    isEmployee: flag(input.roles.includes('employee')),
    isGuard: flag(input.roles.includes('guard')),
    isAdmin: flag(input.roles.includes('admin')),
    active: flag(input.active),
    credentialStatus: input.credentialStatus,
    credentialValidUntil: input.credentialValidUntil,
  };
}
