import type {ReactElement} from 'react';
import IncomingCallBanner from './IncomingCallBanner';
import StreamWarningBanner from './StreamWarningBanner';

/** Banners take their room from the top of the screen, so its footer stays where it is. */
export function renderWithBanners({children}: {children: ReactElement}): ReactElement {
  return (
    <>
      <IncomingCallBanner />
      <StreamWarningBanner />
      {children}
    </>
  );
}

export function renderWithoutBanners({children}: {children: ReactElement}): ReactElement {
  return children;
}
