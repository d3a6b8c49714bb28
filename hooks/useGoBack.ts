import { useRouter, type Href } from "expo-router";

/** Returns a function that goes back, or to `fallback` when a link opened the screen directly. */
export function useGoBack(fallback: Href = "/"): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
