import {startTransition, useEffect, useState, type ComponentType} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

/**
 * A screen whose code runs when it is first opened, and not as the app starts.
 * `React.lazy` would hold its fallback for 300 ms, however soon the code came.
 */
export const lazyScreen = <Props extends object>(
  load: () => Promise<{default: ComponentType<Props>}>,
) => {
  let loaded: {default: ComponentType<Props>} | undefined;
  const remember = async () => (loaded = await load());

  const LazyScreen = (props: Props) => {
    const {showBoundary} = useErrorBoundary();
    const [screen, setScreen] = useState(loaded);

    useEffect(() => {
      if (!screen) {
        remember().then(
          found => startTransition(() => setScreen(found)),
          showBoundary,
        );
      }
    }, [screen, showBoundary]);

    return screen && <screen.default {...props} />;
  };
  return LazyScreen;
};
