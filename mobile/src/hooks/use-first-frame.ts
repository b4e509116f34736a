import { startTransition, useEffect, useState } from 'react';

/** Lets a screen paint what is in sight before it renders the rest in the background. */
export function useIsPastFirstFrame(): boolean {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsPastFirstFrame(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPastFirstFrame;
}
