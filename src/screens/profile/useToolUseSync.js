export function useToolUseSync() {}
