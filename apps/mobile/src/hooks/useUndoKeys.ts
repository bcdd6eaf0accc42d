export type UseUndoKeys = (commands: { undo(): void; redo(): void } | null) => void;

/** Phones have no such keys; the browser's twin listens for them. */
export const useUndoKeys: UseUndoKeys = () => {};
