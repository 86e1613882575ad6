const still = (): void => {};

export const haptics = { select: still, succeed: still, fail: still };
