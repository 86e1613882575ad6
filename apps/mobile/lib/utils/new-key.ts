// Keys only have to differ among one person's own calls, so they need no secure randomness.
export { nanoid as newKey } from 'nanoid/non-secure';
