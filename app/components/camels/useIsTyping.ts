import {useEffect, useState} from 'react';

const PAUSE_MS = 700;

/** A flag that falls back to false once the query has stood still for a moment. */
export const useIsTyping = (query: string) => {
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsTyping(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return [isTyping, setIsTyping] as const;
};
