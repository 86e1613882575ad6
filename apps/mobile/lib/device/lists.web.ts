// The web never tells a list that a row has moved, or that a covered screen's size and scroll
// position are not real. A list that unmounts rows by those numbers ends up blank.
export const canUnmountRows = false;
