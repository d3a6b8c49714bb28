import { useServices } from "./useServices";

/** Returns a function that runs `action`, shows a toast if it throws, and reports success. */
export function useAction(): (action: () => unknown) => boolean {
  const { notices } = useServices();
  return (action) => {
    try {
      action();
      return true;
    } catch (error) {
      notices.reportError(error);
      return false;
    }
  };
}
