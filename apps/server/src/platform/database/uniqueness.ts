import { foldForSearch } from '@foyer/domain';
import { refusalAt, type Refusal } from '../errors';
import { isUniqueViolation } from './dialects';

/** Lets a unique index decide a race, and tells the loser why. */
export async function unlessDuplicate<Result>(
  write: Promise<Result>,
  refusal: () => Refusal,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    throw isUniqueViolation(error) ? refusal() : error;
  }
}

/** The columns of a name that is unique in its building, whatever its case and accents. */
export const uniqueName = (name: string): { name: string; nameKey: string } => ({
  name,
  nameKey: foldForSearch(name),
});

export const unlessNameInUse = <Result>(write: Promise<Result>): Promise<Result> =>
  unlessDuplicate(write, () => refusalAt('name', 'name_in_use'));
