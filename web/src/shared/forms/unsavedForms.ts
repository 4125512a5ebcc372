/** The ids of the mounted forms that hold unsaved input. */
export const unsavedFormIds = new Set<string>();
