import { foldedText } from '../people/rows';

/** Headers, without case, accents, spaces or punctuation. */
const spellings = {
  employeeNo: /^(employee|emp|staff|personnel|payroll|worker)(no|nr|num|number|id|code)$/,
  fullName: /^(employee)?fullname$|^(employee|display|staff)name$/,
  name: /^name$/,
  firstName: /^((first|given)names?|forenames?)$/,
  lastName: /^((last|family)name|surname)$/,
  email: /^(work|company|business)?e?mail(address)?$/,
  company: /^(company|employer|organi[sz]ation|contractor)(name)?$/,
  credentialValidUntil:
    /^(credential)?(valid(until|till|to|thru|through)|validity|expiry|expires|expiration)(date|on)?$/,
  roles: /^roles?$/,
};
export type Column = keyof typeof spellings;

export function columnNamed(header: string): Column | undefined {
  const plain = foldedText(header)
    // A hint such as "(dd/mm/yyyy)" is no part of the name.
    .replace(/\(.*\)/, '')
    .replace('#', 'no')
    .replace(/[^a-z]/g, '');
  return (Object.keys(spellings) as Column[]).find((column) => spellings[column].test(plain));
}
