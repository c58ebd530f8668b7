type Resetter = () => unknown;

const resetters: Resetter[] = [];

/**
 * Registers a function that erases something the current user left on the phone.
 * Call it at module level, in a module that the root layout imports.
 */
export function registerUserDataResetter(resetter: Resetter): void {
  resetters.push(resetter);
}

/** Runs every resetter, also when one of them fails. */
export async function resetUserData(): Promise<void> {
  await Promise.allSettled(resetters.map(async (resetter) => resetter()));
}
