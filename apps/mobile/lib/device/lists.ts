export const canUnmountRows = true;
